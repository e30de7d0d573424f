import { useEffect, useState } from 'react';
import { writeWizardDraft } from '@/lib/wizardDraftStorage';
import type { EventDraft, WizardDraft } from '@/schemas/eventDraft';

/** Holds the wizard's draft, and stores every change once a template is chosen. */
export function useWizardDraft(initialDraft: WizardDraft) {
  const [draft, setDraft] = useState(initialDraft);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    if (draft.prefill === null) return;
    writeWizardDraft(draft).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [draft]);

  function updateDraft(patch: Partial<WizardDraft>) {
    setDraft((current) => ({ ...current, ...patch }));
  }

  function updateEvent(patch: Partial<EventDraft>) {
    setDraft((current) => ({
      ...current,
      event: { ...current.event, ...patch },
    }));
  }

  return { draft, updateDraft, updateEvent, hasWriteFailed };
}
