export type PushMessage = {
  /** The same for every delivery attempt; a sender uses it to drop duplicates. */
  id: string;
  token: string;
  eventId: string;
  title: string;
  body: string;
};

export type ReceivedNotice = Pick<PushMessage, 'eventId' | 'title' | 'body'> & {
  /** `true` if the user tapped a system notification, `false` if it arrived in the open app. */
  isOpened: boolean;
};

/** The device side of push. */
export interface PushGateway {
  /** Stores this device's token on the signed-in user. */
  registerToken(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onNotice(handler: (notice: ReceivedNotice) => void): () => void;
}

/** The server side of push. A rejected call is retried with the same messages. */
export interface PushSender {
  send(messages: PushMessage[]): Promise<void>;
}

export type FileUpload = {
  bytes: Uint8Array<ArrayBuffer>;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export interface FileStore {
  /** Stores a PDF and returns its key, of the form `{eventId}/{fileName}`. */
  put(eventId: string, file: FileUpload): Promise<string>;
  /** Returns an address that this device can open. */
  getUrl(key: string): Promise<string>;
  /** Succeeds when `key` does not exist. */
  remove(key: string): Promise<void>;
}
