/** Version of the Firestore documents and of the records stored on a device. */
export const FORMAT_VERSION = 1;
