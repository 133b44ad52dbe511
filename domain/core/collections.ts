import type { Client } from '../accounts/client';
import type { PushToken, User } from '../accounts/user';
import type { Venue } from '../accounts/venue';
import type { SignInCode } from '../auth/sign-in-code';
import type { Booking } from '../bookings/booking';
import type { BankAccount } from '../chefs/bank-account';
import type { ChefDocument, DocumentFile } from '../chefs/chef-document';
import type { ChefProfile, PublicChefProfile } from '../chefs/chef-profile';
import type { Application, Interview } from '../hiring/application';
import type { Invitation } from '../hiring/invitation';
import type { LearningModule, ModuleCompletion } from '../learning/module';
import type { Message, Thread, ThreadReadReceipt } from '../messages/thread';
import type { Notification } from '../notifications/notification';
import type { BookingFee } from '../pay/agency-terms';
import type { Invoice } from '../pay/invoice';
import type { Counter, PayRun } from '../pay/pay-run';
import type { PayStatement } from '../pay/pay-statement';
import type { ClockEvent } from '../shifts/clock-event';
import type { Rating } from '../shifts/rating';
import type { Shift } from '../shifts/shift';
import type { AuditEntry } from './audit-entry';
import type { RateLimitCounter } from './rate-limit-counter';

/** The document type of each collection and subcollection, by collection id. */
export interface DocumentTypes {
  users: User;
  pushTokens: PushToken;
  threadReadReceipts: ThreadReadReceipt;
  signInCodes: SignInCode;
  rateLimits: RateLimitCounter;
  chefProfiles: ChefProfile;
  publicChefProfiles: PublicChefProfile;
  documents: ChefDocument;
  files: DocumentFile;
  bankAccounts: BankAccount;
  clients: Client;
  venues: Venue;
  bookings: Booking;
  applications: Application;
  interviews: Interview;
  invitations: Invitation;
  shifts: Shift;
  clockEvents: ClockEvent;
  ratings: Rating;
  bookingFees: BookingFee;
  payRuns: PayRun;
  payStatements: PayStatement;
  invoices: Invoice;
  counters: Counter;
  threads: Thread;
  messages: Message;
  modules: LearningModule;
  completions: ModuleCompletion;
  notifications: Notification;
  auditLog: AuditEntry;
}

export type CollectionName = keyof DocumentTypes;
