import { Platform } from 'react-native';
import { getAppConfig } from '@/lib/firebase/client';

/** react-native-maps has no web version, and crashes on Android without an API key. */
export function canShowMap(): boolean {
  if (Platform.OS === 'android') return getAppConfig().hasAndroidMapsKey;
  return Platform.OS === 'ios';
}
