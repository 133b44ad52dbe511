import type { Application, Interview } from './models/application';
import type { AuditEntry } from './models/audit-entry';
import type { BankAccount } from './models/bank-account';
import type { Booking } from './models/booking';
import type { ChefDocument, DocumentFile } from './models/chef-document';
import type { ChefProfile, PublicChefProfile } from './models/chef-profile';
import type { Client } from './models/client';
import type { ClockEvent } from './models/clock-event';
import type { Invoice } from './models/invoice';
import type { LearningModule, ModuleCompletion } from './models/learning';
import type { Notification } from './models/notification';
import type { Counter, PayRun } from './models/pay-run';
import type { PayStatement } from './models/pay-statement';
import type { Rating } from './models/rating';
import type { Shift } from './models/shift';
import type { SignInCode } from './models/sign-in-code';
import type { Message, Thread, ThreadReadReceipt } from './models/thread';
import type { PushToken, User } from './models/user';
import type { Venue } from './models/venue';

/** The document type of each collection and subcollection, by collection id. */
export interface DocumentTypes {
  users: User;
  pushTokens: PushToken;
  threadReadReceipts: ThreadReadReceipt;
  signInCodes: SignInCode;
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
  shifts: Shift;
  clockEvents: ClockEvent;
  ratings: Rating;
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
