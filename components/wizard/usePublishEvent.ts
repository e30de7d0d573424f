import { Platform } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { ensureSignedIn } from '@/lib/auth/ensureSignedIn';
import { callFunction } from '@/lib/firebase/callFunction';
import { removeWizardDraft } from '@/lib/wizardDraftStorage';
import type { CallableInput } from '@/schemas/callables';

/** Publishes a draft, then replaces the wizard with the event and opens Share above it. */
export function usePublishEvent() {
  const navigation = useRootNavigation();

  return useAction(async (input: CallableInput<'createEvent'>) => {
    await ensureSignedIn();
    const { eventId } = await callFunction('createEvent', input);
    await removeWizardDraft();

    const openShare = () => navigation.navigate('Share', { eventId });
    navigation.replace('Event', { eventId });
    // The browser's history records one entry per render, and needs one for the event.
    if (Platform.OS === 'web') setTimeout(openShare);
    else openShare();
  });
}
