import { FunctionsError, httpsCallable } from 'firebase/functions';
import { RefusalError } from '@/domain/refusal';
import { connectionStore, isInForegroundSince } from '@/lib/connection';
import type {
  CallableInput,
  CallableName,
  CallableOutput,
} from '@/schemas/callables';
import { refusalSchema } from '@/schemas/refusal';
import { getClient } from './client';

const DEFAULT_TIMEOUT_MS = 45_000;

/** Calls a Cloud Function. Fails with a `RefusalError`, whose code is `network` if no reply came. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<CallableOutput<Name>> {
  const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(
    getClient().functions,
    name,
    { timeout: timeoutMs },
  );
  const startedAt = Date.now();
  try {
    const { data } = await callable(input);
    connectionStore.setState({ areFunctionsReachable: true });
    return data;
  } catch (error) {
    if (!(error instanceof FunctionsError)) throw error;
    // The SDK reports a dropped connection as `internal`; only a real reply has `details`.
    const { data: refusal } = refusalSchema.safeParse(error.details);
    if (refusal || isInForegroundSince(startedAt))
      connectionStore.setState({
        areFunctionsReachable: refusal !== undefined,
      });
    throw refusal
      ? new RefusalError(refusal.code, refusal)
      : new RefusalError('network');
  }
}
