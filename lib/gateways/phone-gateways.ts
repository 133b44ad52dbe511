import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { HOUR_MS } from '../../domain/core/durations';
import { reportAppErrorContract } from '../../domain/core/error-report';
import { getAppVersion, readAppConfig } from '../app-config';
import { invokeCallable } from '../callable-client';
import { createErrorReportGateway } from './error-report-gateway';
import { expoLocationGateway } from './expo-location-gateway';
import { deleteCachedPhotos, expoPhotoGateway } from './expo-photo-gateway';
import { expoPushGateway } from './expo-push-gateway';
import { createExpoSharingGateway, deleteSharedFiles } from './expo-sharing-gateway';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMap } from './NativeMap';
import { createNetInfoGateway } from './netinfo-gateway';
import type { AppGateways, FirebaseConnection } from './types';

export const phoneAuthPersistence = getReactNativePersistence(AsyncStorage);

/** A photo from the last hour is kept, because it can be the result that `recoverPhoto` has yet to read. */
function deletePersonalFiles(): void {
  deleteSharedFiles();
  deleteCachedPhotos(Date.now() - HOUR_MS);
}

/** Call it once, when the app starts. */
export function createPhoneGateways(firebase: FirebaseConnection): AppGateways {
  const { supportPhone, legalUrls, hasGoogleMapsKey } = readAppConfig();
  const isIos = Platform.OS === 'ios';
  // Expo Go has its own Google Maps key. An Android build without one crashes when a map renders.
  const canRenderMap =
    isIos || hasGoogleMapsKey || Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  const errors = createErrorReportGateway(
    (report) => invokeCallable(firebase.functions, reportAppErrorContract, report),
    { platform: Platform.OS, appVersion: getAppVersion() ?? '' },
  );
  try {
    deletePersonalFiles();
  } catch (error) {
    errors.report(error, 'cache_cleanup');
  }
  return {
    ...firebase,
    connectivity: createNetInfoGateway(firebase.db),
    location: expoLocationGateway,
    photos: expoPhotoGateway,
    sharing: createExpoSharingGateway({ isIos }),
    push: expoPushGateway,
    dateTimePicker: { presentation: isIos ? 'inline' : 'dialog', Picker: NativeDateTimePicker },
    MapView: canRenderMap ? NativeMap : null,
    CardForm: null,
    errors,
    supportPhone,
    legalUrls,
    getCurrentTime: Date.now,
  };
}
