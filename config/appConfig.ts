import * as z from 'zod';

export type AppConfig = {
  firebase: {
    apiKey: string;
    projectId: string;
    appId: string;
    authDomain: string;
  };
  /** Scheme and host of invitation links, without a trailing slash. */
  linkOrigin: string;
  /** OAuth client ids; `null` hides Google sign-in. */
  google: {
    webClientId: string;
    iosClientId: string;
    androidClientId: string;
  } | null;
  hasAndroidMapsKey: boolean;
};

const requiredSetting = z
  .string('is not set')
  .trim()
  .min(1, { error: 'is not set', abort: true });
const optionalSetting = z.string().trim().default('');

const GOOGLE_VARIABLES = [
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
] as const;

const environmentSchema = z
  .object({
    EXPO_PUBLIC_FIREBASE_API_KEY: requiredSetting,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSetting,
    EXPO_PUBLIC_FIREBASE_APP_ID: requiredSetting,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: requiredSetting,
    EXPO_PUBLIC_LINK_ORIGIN: requiredSetting.regex(
      /^https?:\/\/[^\s/?#]+\/?$/,
      'must be an origin without a path, such as https://brindalo.example',
    ),
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: optionalSetting,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: optionalSetting,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: optionalSetting,
    EXPO_PUBLIC_ANDROID_MAPS_KEY: optionalSetting,
  })
  .superRefine((environment, context) => {
    const missingNames = GOOGLE_VARIABLES.filter((name) => !environment[name]);
    if (missingNames.length === GOOGLE_VARIABLES.length) return;
    for (const name of missingNames) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'is required when another Google client id is set',
      });
    }
  });

/** Validates `environment`; throws an error that names each invalid variable. */
export function parseAppConfig(
  environment: Record<string, string | undefined>,
): AppConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `- ${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(
      ['Invalid app configuration (see .env.example):', ...problems].join('\n'),
    );
  }

  const settings = result.data;
  return {
    firebase: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
      authDomain: settings.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    },
    linkOrigin: settings.EXPO_PUBLIC_LINK_ORIGIN.replace(/\/$/, ''),
    google: settings.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID
      ? {
          webClientId: settings.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
          iosClientId: settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
          androidClientId: settings.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
        }
      : null,
    hasAndroidMapsKey: settings.EXPO_PUBLIC_ANDROID_MAPS_KEY !== '',
  };
}

/** Reads the settings that were inlined into the bundle at build time. */
export function readAppConfig(): AppConfig {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` member expressions.
  return parseAppConfig({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID:
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN:
      process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID:
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID:
      process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID:
      process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    EXPO_PUBLIC_ANDROID_MAPS_KEY: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
  });
}
