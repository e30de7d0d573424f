import { exchangeCodeAsync, TokenError } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppConfig } from '@/config/appConfig';
import { RefusalError } from '@/domain/refusal';
import { promptGoogle } from './promptGoogle';

/** Google gives an installed app an ID token only through the code flow with PKCE. */
export async function requestGoogleIdToken(
  clientIds: NonNullable<AppConfig['google']>,
): Promise<string | null> {
  const isIos = Platform.OS === 'ios';
  const clientId = isIos ? clientIds.iosClientId : clientIds.androidClientId;
  const applicationId = isIos
    ? Constants.expoConfig?.ios?.bundleIdentifier
    : Constants.expoConfig?.android?.package;
  // The same address as the library's Google provider; app.config.ts registers its scheme.
  const redirectUri = `${applicationId}:/oauthredirect`;

  const response = await promptGoogle({ clientId, redirectUri });
  if (!response) return null;
  const { params, codeVerifier } = response;
  if (!params.code || !codeVerifier) throw new RefusalError('googleFailed');

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: params.code,
      extraParams: { code_verifier: codeVerifier },
    },
    discovery,
  ).catch((error: unknown) => {
    throw new RefusalError(
      error instanceof TokenError ? 'googleFailed' : 'network',
    );
  });
  if (!idToken) throw new RefusalError('googleFailed');
  return idToken;
}
