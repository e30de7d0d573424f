import type {
  CallableInput,
  CallableName,
  CallableOutput,
} from '@/schemas/callables';
import type { FileStore, PushSender } from '@/types/services';
import type { Database } from './store/database';
import type { UnitOfWork } from './store/unitOfWork';

/** The use cases' view of Firebase Authentication. */
export interface AccountDirectory {
  /** Asks the server, because an ID token still says "anonymous" after its user has linked. */
  getAccountKind(userId: string): Promise<'anonymous' | 'linked' | 'deleted'>;
  /** Returns the token's user id, or `null` for an invalid or expired token. */
  verifyIdToken(idToken: string): Promise<string | null>;
  /** Succeeds when the user does not exist. */
  deleteUser(userId: string): Promise<void>;
}

/** What an entry point hands in. `null` turns that service off. */
export type ExternalServices = {
  pushSender: PushSender | null;
  fileStore: Pick<FileStore, 'remove'> | null;
};

export type Backend = ExternalServices & {
  database: Database;
  accounts: AccountDirectory;
  getNow: () => number;
};

/** One operation's access to one event, inside a transaction. */
export type EventScope = {
  backend: Backend;
  unit: UnitOfWork;
  eventId: string;
  now: number;
};

export type Caller = { userId: string; isAnonymous: boolean };

export type RequestContext = {
  backend: Backend;
  caller: Caller | null;
  ipAddress: string;
};

export type UseCase<Name extends CallableName> = (
  input: CallableInput<Name>,
  context: RequestContext,
) => Promise<CallableOutput<Name>>;
