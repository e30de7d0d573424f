import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from '@/types/services';

export const LOCAL_PUSH_COLLECTION = 'devPushes';

/** Records each push in the emulator, under its message id, instead of sending it. */
export function createLocalPushSender(firestore: Firestore): PushSender {
  return {
    async send(messages) {
      const batch = firestore.batch();
      for (const message of messages)
        batch.set(
          firestore.collection(LOCAL_PUSH_COLLECTION).doc(message.id),
          message,
        );
      await batch.commit();
    },
  };
}
