import { makeRedirectUri, ResponseType } from 'expo-auth-session';
import type { AppConfig } from '@/config/appConfig';
import { RefusalError } from '@/domain/refusal';
import { createId } from '@/lib/createId';
import { promptGoogle } from './promptGoogle';

function isPopupBlocked(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_WEB_BROWSER_BLOCKED'
  );
}

/** A web client needs a secret to exchange a code, so it asks for the ID token directly. */
export async function requestGoogleIdToken({
  webClientId,
}: NonNullable<AppConfig['google']>): Promise<string | null> {
  const response = await promptGoogle({
    clientId: webClientId,
    // The page's origin, where index.ts hands the result back to this window.
    redirectUri: makeRedirectUri(),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: createId() },
  }).catch((error: unknown) => {
    throw isPopupBlocked(error) ? new RefusalError('popupBlocked') : error;
  });
  if (!response) return null;
  if (!response.params.id_token) throw new RefusalError('googleFailed');
  return response.params.id_token;
}
