import { useEffect, useEffectEvent, useState } from 'react';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { Wizard } from '@/components/wizard/Wizard';
import { createWizardDraft } from '@/domain/draft/wizardDraft';
import { useMemberships } from '@/hooks/useMemberships';
import { createId } from '@/lib/createId';
import { getDeviceTimeZone } from '@/lib/deviceTimeZone';
import { readWizardDraft, removeWizardDraft } from '@/lib/wizardDraftStorage';
import type { WizardDraft } from '@/schemas/eventDraft';

function createEmptyDraft(): WizardDraft {
  return createWizardDraft(createId(), getDeviceTimeZone());
}

export function CreateEventScreen() {
  const [initialDraft, setInitialDraft] = useState<WizardDraft | null>(null);

  const memberships = useMemberships().data;

  const openDraft = useEffectEvent((draft?: WizardDraft) => {
    // A draft outlives its publication when the reply is lost.
    const isPublished = memberships?.some(
      ({ eventId }) => eventId === draft?.eventId,
    );
    setInitialDraft(draft && !isPublished ? draft : createEmptyDraft());
  });

  useEffect(() => {
    // Unreadable storage still allows a new event; the wizard reports a failed write.
    readWizardDraft().then(
      (draft) => openDraft(draft),
      () => openDraft(),
    );
  }, []);

  function discardDraft() {
    void removeWizardDraft();
    setInitialDraft(createEmptyDraft());
  }

  if (!initialDraft) return <LoadingScreen />;
  return (
    <Wizard
      key={initialDraft.eventId}
      initialDraft={initialDraft}
      onStartOver={discardDraft}
    />
  );
}
