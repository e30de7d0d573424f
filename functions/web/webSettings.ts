import * as z from 'zod';
import { FUNCTIONS_REGION } from '@/constants/backend';
import { DEFAULT_PROXY_COUNT } from '@/functions/clientAddress';

export type WebSettings = {
  /** Origin at whose root the `web` function is served. */
  linkOrigin: string;
  /** Origins besides its own to which the app may send requests. */
  connectOrigins: string[];
  proxyCount: number;
  /** Empty when there is no iOS app. */
  appleTeamId: string;
  /** Empty when there is no Android app. */
  androidFingerprints: string[];
};

const optionalSetting = z.string().trim().toUpperCase().default('');

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().trim().min(1),
  EXPO_PUBLIC_LINK_ORIGIN: z.url(),
  APPLE_TEAM_ID: optionalSetting.pipe(
    z.string().regex(/^([A-Z\d]{10})?$/, 'must be 10 letters and digits'),
  ),
  ANDROID_CERTIFICATE_FINGERPRINTS: optionalSetting
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z
        .string()
        .regex(
          /^[A-F\d]{2}(:[A-F\d]{2}){31}$/,
          'must be a SHA-256 fingerprint: 32 bytes separated by colons',
        )
        .array(),
    ),
  WEB_PROXY_COUNT: optionalSetting.pipe(
    z.string().regex(/^[1-9]?$/, 'must be an integer from 1 to 9'),
  ),
});

export const WEB_SETTING_NAMES = environmentSchema.keyof().options;

/** Validates `environment`; throws an error that names each invalid variable. */
export function parseWebSettings(
  environment: Record<string, string | undefined>,
): WebSettings {
  const { data: settings, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(
      `Invalid web settings (see .env.example):\n${z.prettifyError(error)}`,
    );
  }
  return {
    linkOrigin: new URL(settings.EXPO_PUBLIC_LINK_ORIGIN).origin,
    connectOrigins: [
      'https://identitytoolkit.googleapis.com',
      'https://securetoken.googleapis.com',
      'https://firestore.googleapis.com',
      `https://${FUNCTIONS_REGION}-${settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID}.cloudfunctions.net`,
    ],
    proxyCount: Number(settings.WEB_PROXY_COUNT || DEFAULT_PROXY_COUNT),
    appleTeamId: settings.APPLE_TEAM_ID,
    androidFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}

/** Reads the settings that `npm run build` inlined into the functions bundle. */
export function readWebSettings(): WebSettings {
  // esbuild inlines only literal member expressions.
  return parseWebSettings({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID:
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
    APPLE_TEAM_ID: process.env.APPLE_TEAM_ID,
    ANDROID_CERTIFICATE_FINGERPRINTS:
      process.env.ANDROID_CERTIFICATE_FINGERPRINTS,
    WEB_PROXY_COUNT: process.env.WEB_PROXY_COUNT,
  });
}
