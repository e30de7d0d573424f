import { wizardDraftSchema, type WizardDraft } from '@/schemas/eventDraft';
import { DEVICE_OWNER_ID, openDeviceStorage } from './deviceStorage';

const DRAFT_RECORD = 'draft';

// A draft can exist before anyone signs in, so it belongs to the device.
const storage = openDeviceStorage(DEVICE_OWNER_ID);

export function readWizardDraft(): Promise<WizardDraft | undefined> {
  return storage.read(DRAFT_RECORD, wizardDraftSchema);
}

export function writeWizardDraft(draft: WizardDraft): Promise<void> {
  return storage.write(DRAFT_RECORD, draft);
}

export function removeWizardDraft(): Promise<void> {
  return storage.remove(DRAFT_RECORD);
}
