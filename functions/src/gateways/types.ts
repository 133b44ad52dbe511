import type { PostcodePosition } from '../../../domain/core/postcode-contracts';
import type { NotificationPayload } from '../../../domain/notifications/notification';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

/** The mail server refused the recipient with a 5xx reply, so a retry cannot succeed. */
export class MailRejectedError extends Error {}

export interface MailGateway {
  send(mail: Mail): Promise<void>;
}

export type PushResult = 'sent' | 'not_configured';

export interface PushGateway {
  send(userId: string, title: string, body: string, data: NotificationPayload): Promise<PushResult>;
}

export type PaymentResult =
  | { status: 'paid'; paymentRef: string }
  | { status: 'declined' }
  | { status: 'error'; reason: 'not_configured' | 'provider_error' };

export interface PaymentGateway {
  pay(invoiceId: string): Promise<PaymentResult>;
}

export interface PostcodeTable {
  /** `postcode` is normalised. Returns null when the table has no position for it. */
  findPosition(postcode: string): Promise<PostcodePosition | null>;
}

interface AgencyTermParameters {
  AGENCY_FEE_PERCENT: string;
  PAYMENT_TERMS_DAYS: string;
  AGENCY_ACCOUNT_NAME: string;
  AGENCY_SORT_CODE: string;
  AGENCY_ACCOUNT_NUMBER: string;
  PAY_WEEKDAY: string;
}

export interface ServerSettings {
  /** The HMAC key for sign-in codes. */
  signInCodeKey: string;
  /** 32 bytes in base64. */
  bankEncryptionKey: string;
  agencyName: string;
  agencyAddress: string;
  agencyVatNumber: string;
  /** Unparsed, so that an invalid value fails only the functions that call `readAgencyTerms`. */
  agencyTerms: AgencyTermParameters;
}

export interface ServerGateways {
  mail: MailGateway;
  push: PushGateway;
  payment: PaymentGateway;
  postcodes: PostcodeTable;
  /** `getSettings` is a function, because secrets have values only while a request runs. */
  getSettings: () => ServerSettings;
  getCurrentTime: () => number;
}
