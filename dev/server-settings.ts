import type { ServerSettings } from '../functions/src/gateways/types';

/** These values are public, and only the emulators and tests use them. */
export const DEV_SERVER_SETTINGS: ServerSettings = {
  signInCodeKey: 'dev-sign-in-code-key',
  bankEncryptionKey: Buffer.alloc(32, 'dev-bank-key').toString('base64'),
  agencyName: 'Hotpass Staffing Ltd',
  agencyAddress: '1 Sample Yard, London, EC1A 1AA',
  agencyVatNumber: 'GB 000 0000 00',
  agencyTerms: {
    AGENCY_FEE_PERCENT: '0',
    PAYMENT_TERMS_DAYS: '14',
    AGENCY_ACCOUNT_NAME: 'Hotpass Staffing Ltd',
    AGENCY_SORT_CODE: '00-00-01',
    AGENCY_ACCOUNT_NUMBER: '00012345',
    PAY_WEEKDAY: 'Friday',
  },
};
