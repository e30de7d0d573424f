/** `copied` is the outcome in a browser that has no share sheet. */
export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

export type SharedFile = {
  /** With its extension. */
  fileName: string;
  mimeType: string;
  content: string;
  /** How `content` is encoded. The default is `utf8`. */
  encoding?: 'utf8' | 'base64';
};
