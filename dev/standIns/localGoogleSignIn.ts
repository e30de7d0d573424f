import AsyncStorage from '@react-native-async-storage/async-storage';
import { createId } from '@/lib/createId';

/** Outside the app's records, so that it survives signing out as a phone's Google account does. */
const SUBJECT_KEY = 'dev/googleSubject';

/** Returns claims that the Auth emulator accepts as a Google ID token. Each device has one Google account. */
export async function requestLocalGoogleIdToken(): Promise<string> {
  const subject = (await AsyncStorage.getItem(SUBJECT_KEY)) ?? createId();
  await AsyncStorage.setItem(SUBJECT_KEY, subject);
  return JSON.stringify({
    sub: subject,
    email: `google.${subject.slice(0, 8)}@example.com`,
    email_verified: true,
  });
}
