import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this under the `react-native` condition but ships only the browser's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
