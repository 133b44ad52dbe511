import type { PaymentGateway, PushGateway } from './types';

export const unconfiguredPushGateway: PushGateway = {
  send: () => Promise.resolve('not_configured'),
};

export const unconfiguredPaymentGateway: PaymentGateway = {
  pay: () => Promise.resolve({ status: 'error', reason: 'not_configured' }),
};
