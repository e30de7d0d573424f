import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server that delivered the app. The emulators listen on the same host. */
export const DEV_ORIGIN = new URL(
  Platform.OS === 'web'
    ? location.origin
    : `http://${Constants.expoConfig?.hostUri}`,
);
