import { getAppServices } from '@/lib/appServices';

/** Removes an abandoned upload. `savedKey` is the published event's file, which only the server removes. */
export function removeUnsavedPdf(
  key: string | null,
  savedKey: string | null,
): void {
  const { fileStore } = getAppServices();
  if (!fileStore || key === null || key === savedKey) return;
  // A failure leaves only an unreferenced file, and the user cannot act on it.
  void Promise.allSettled([fileStore.remove(key)]);
}
