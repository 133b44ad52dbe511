import type { ErrorSource } from '../../domain/core/error-report';
import type {
  AppGateways,
  FirebaseConnection,
  LocationResult,
  PhotoResult,
  SharedFile,
} from '../../lib/gateways/types';
import { SAMPLE_JPEG_BASE64 } from './sample-jpeg';
import { StandInConnectivity } from './stand-in-connectivity';
import { StandInPush } from './stand-in-push';
import { createStandInCardForm } from './StandInCardForm';
import { StandInDateTimePicker } from './StandInDateTimePicker';
import { StandInMap } from './StandInMap';

/** The Copper Larder, the default venue of the seed data and the tests. */
export const DEFAULT_POSITION = { lat: 51.511, lng: -0.119 };

class StandInLocation {
  result: LocationResult = { status: 'found', position: DEFAULT_POSITION, accuracyM: 10 };
  requestAccess = () => Promise.resolve(this.result.status !== 'denied');
  getPosition = () => Promise.resolve(this.result);
  getLastKnownPosition = () => Promise.resolve<LocationResult>({ status: 'unavailable' });
  setResult(result: LocationResult): void {
    this.result = result;
  }
}

class StandInPhotos {
  result: PhotoResult = { status: 'picked', jpegBase64: SAMPLE_JPEG_BASE64 };
  pendingResult: PhotoResult = { status: 'cancelled' };
  pickPhoto = () => Promise.resolve(this.result);
  recoverPhoto = () => Promise.resolve(this.pendingResult);
}

class StandInSharing {
  readonly sharedFiles: SharedFile[] = [];
  shareFile = (file: SharedFile): Promise<void> => Promise.resolve(void this.sharedFiles.push(file));
}

class StandInErrors {
  readonly reports: { error: unknown; source: ErrorSource }[] = [];
  report = (error: unknown, source: ErrorSource): void => void this.reports.push({ error, source });
}

/** Gateways for the browser preview and screen tests. Their public fields control what they return. */
export function createStandInGateways(firebase: FirebaseConnection, getStackTime: () => number) {
  // `offsetMs` simulates a phone whose clock differs from the server's.
  const clock = { offsetMs: 0 };
  const gateways = {
    ...firebase,
    connectivity: new StandInConnectivity(firebase.db),
    location: new StandInLocation(),
    photos: new StandInPhotos(),
    sharing: new StandInSharing(),
    push: new StandInPush(),
    dateTimePicker: { presentation: 'inline', Picker: StandInDateTimePicker },
    MapView: StandInMap,
    CardForm: createStandInCardForm(firebase.functions),
    errors: new StandInErrors(),
    supportPhone: '020 7946 0123',
    legalUrls: { privacyPolicy: 'https://hotpass.example/privacy', terms: 'https://hotpass.example/terms' },
    getCurrentTime: () => getStackTime() + clock.offsetMs,
  } satisfies AppGateways;
  return { ...gateways, clock };
}

export type StandInGateways = ReturnType<typeof createStandInGateways>;
