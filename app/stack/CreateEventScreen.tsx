import { useEffect, useState } from 'react';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { Wizard } from '@/components/wizard/Wizard';
import { createWizardDraft } from '@/domain/draft/wizardDraft';
import { createId } from '@/lib/createId';
import { getDeviceTimeZone } from '@/lib/deviceTimeZone';
import { readWizardDraft, removeWizardDraft } from '@/lib/wizardDraftStorage';
import type { WizardDraft } from '@/schemas/eventDraft';

function createEmptyDraft(): WizardDraft {
  return createWizardDraft(createId(), getDeviceTimeZone());
}

export function CreateEventScreen() {
  const [initialDraft, setInitialDraft] = useState<WizardDraft | null>(null);

  useEffect(() => {
    // Unreadable storage still allows a new event; the wizard reports a failed write.
    readWizardDraft().then(
      (storedDraft) => setInitialDraft(storedDraft ?? createEmptyDraft()),
      () => setInitialDraft(createEmptyDraft()),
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
