import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { RefusalError } from '@/domain/refusal';

type GoogleResponse = {
  params: Partial<Record<string, string>>;
  codeVerifier?: string;
};

/** Opens Google's account chooser. Resolves to the redirect's parameters, or to `null` if the user cancels. */
export async function promptGoogle(
  config: AuthRequestConfig,
): Promise<GoogleResponse | null> {
  // The `profile` scope is omitted, so that Google discloses no name or photo.
  const request = new AuthRequest({
    ...config,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'success')
    return { params: result.params, codeVerifier: request.codeVerifier };
  if (result.type === 'error' && result.params.error !== 'access_denied')
    throw new RefusalError('googleFailed');
  return null;
}
