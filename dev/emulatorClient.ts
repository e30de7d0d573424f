import * as z from 'zod';
import { FUNCTIONS_REGION } from '@/constants/backend';
import { RefusalError } from '@/domain/refusal';
import type {
  CallableInput,
  CallableName,
  CallableOutput,
} from '@/schemas/callables';
import { refusalSchema } from '@/schemas/refusal';
import {
  DEV_FIREBASE_OPTIONS,
  DEV_PROJECT_ID,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from './emulatorSettings';

const AUTH_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;

export type Login = { email: string; password: string };

const authReplySchema = z.object({
  localId: z.string(),
  idToken: z.string(),
  refreshToken: z.string(),
});
const callableReplySchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ details: refusalSchema }).optional(),
});

/** Calls a function on the Functions emulator over HTTP, as the app does. */
export async function callEmulator<Name extends CallableName>(
  name: Name,
  data: CallableInput<Name>,
  idToken?: string,
): Promise<CallableOutput<Name>> {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = callableReplySchema.parse(await response.json());
  if (error) throw new RefusalError(error.details.code, error.details);
  return result as CallableOutput<Name>;
}

async function authenticateUser(
  method: 'signUp' | 'signInWithPassword',
  login?: Login,
) {
  const response = await fetch(
    `${AUTH_URL}/accounts:${method}?key=${DEV_FIREBASE_OPTIONS.apiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...login, returnSecureToken: true }),
    },
  );
  if (!response.ok)
    throw new Error(`accounts:${method} failed: ${await response.text()}`);
  const { localId, idToken, refreshToken } = authReplySchema.parse(
    await response.json(),
  );
  return {
    userId: localId,
    login,
    idToken,
    refreshToken,
    call: <Name extends CallableName>(name: Name, data: CallableInput<Name>) =>
      callEmulator(name, data, idToken),
  };
}

export type EmulatorUser = Awaited<ReturnType<typeof authenticateUser>>;

/** Creates a user on the Auth emulator; an anonymous one if `login` is omitted. */
export function createEmulatorUser(login?: Login): Promise<EmulatorUser> {
  return authenticateUser('signUp', login);
}

export function signInEmulatorUser(login: Login): Promise<EmulatorUser> {
  return authenticateUser('signInWithPassword', login);
}
