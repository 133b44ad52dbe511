import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { ErrorSource } from '../../domain/core/error-report';
import type { Position } from '../../domain/core/geo';
import type { NotificationPayload } from '../../domain/notifications/notification';

type Unsubscribe = () => void;

export interface FirebaseConnection {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface ConnectivityGateway {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** The app behaves as offline once the server has left a probe unanswered for this long. */
  responseTimeoutMs: number;
  /** Restarts Firestore's connection without waiting for its retry delay. */
  reconnect(): Promise<void>;
}

/** `accuracyM` is the radius of uncertainty. It is kilometres when the user allows only approximate location. */
export type LocationResult =
  { status: 'found'; position: Position; accuracyM: number } | { status: 'denied' | 'unavailable' };

/** A prompt can be left open and a position can stay pending indoors, so callers use `requestPosition`. */
export interface LocationGateway {
  /** Shows the system's prompts if needed. Resolves with false when permission is denied. */
  requestAccess(): Promise<boolean>;
  getPosition(): Promise<LocationResult>;
  /** Resolves with a position that the system already has, if it is recent. */
  getLastKnownPosition(): Promise<LocationResult>;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' | 'too_large' };

export interface PhotoGateway {
  /** Asks for permission if needed, and resizes the photo to at most `MAX_PHOTO_BYTE_COUNT`. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the photo that was picked while Android had closed the app, or `cancelled` if there is none. */
  recoverPhoto(): Promise<PhotoResult>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  /** How `content` is encoded. It defaults to `utf8`. */
  encoding?: 'utf8' | 'base64';
}

export interface SharingGateway {
  shareFile(file: SharedFile): Promise<void>;
}

/** `undetermined` means that the system prompt can still be shown. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Asks for permission if needed. Returns null when it is denied or the device has no token. */
  register(): Promise<string | null>;
  /** Invalidates the device's token, and clears the pushes that it has received. */
  unregister(): Promise<void>;
  /** Calls `callback` when the user opens a push, including the one that started the app. */
  onReceive(callback: (payload: NotificationPayload) => void): Unsubscribe;
}

/** The map fills its parent. */
export interface MapProps {
  position: Position;
  /** The radius of the circle around the pin. */
  radiusM: number;
  /** When set, the user can move the pin. */
  onMovePin?: (position: Position) => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

interface DateTimePickerGateway {
  /** A `dialog` picker opens itself and reports once. An `inline` one is put in a sheet and reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

export interface CardFormProps {
  invoiceId: string;
  totalPence: number;
  isPaying: boolean;
  /** Called once the provider holds the card, so that the server can charge it. */
  onSubmit: () => void;
}

export interface ErrorGateway {
  /** Never throws. */
  report(error: unknown, source: ErrorSource): void;
}

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface AppGateways extends FirebaseConnection {
  connectivity: ConnectivityGateway;
  location: LocationGateway;
  photos: PhotoGateway;
  sharing: SharingGateway;
  push: PushGateway;
  dateTimePicker: DateTimePickerGateway;
  /** Null where a map cannot render: on Android without a Google Maps key. */
  MapView: ComponentType<MapProps> | null;
  /** Null while no payment provider is configured. */
  CardForm: ComponentType<CardFormProps> | null;
  errors: ErrorGateway;
  supportPhone: string;
  legalUrls: { privacyPolicy: string; terms: string };
  getCurrentTime: () => number;
}
