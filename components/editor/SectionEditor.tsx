import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsEditor } from '@/components/editor/DetailsEditor';
import { DraftDressCodeEditor } from '@/components/editor/DraftDressCodeEditor';
import { PaymentInstructionsEditor } from '@/components/editor/PaymentInstructionsEditor';
import { ScheduleEditor } from '@/components/editor/ScheduleEditor';
import { MenuEditor } from '@/components/menu/MenuEditor';
import { QuestionsSection } from '@/components/questions/QuestionsSection';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import type { EditSection } from '@/constants/editorSections';
import { LIMITS } from '@/constants/limits';
import type { DraftContext, FieldErrors } from '@/domain/draft/parseDraft';
import type { DraftEditorProps } from '@/types/editor';

type SectionEditorProps = DraftEditorProps & {
  section: EditSection;
  eventId: string;
  context: DraftContext;
  /** `null` hides all errors. */
  errors: FieldErrors | null;
  savedPdfKey?: string | null;
  isCurrencyLocked?: boolean;
  onUploadPendingChange: (isPending: boolean) => void;
  onOpenQuestion: (questionId: string) => void;
  /** Shown only in the `details` section. */
  hostNameField?: ReactNode;
};

/** The fields of one wizard step, or of one section of a published event. */
export function SectionEditor({
  section,
  eventId,
  draft,
  onChange,
  context,
  errors,
  savedPdfKey = null,
  isCurrencyLocked = false,
  onUploadPendingChange,
  onOpenQuestion,
  hostNameField,
}: SectionEditorProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const shouldShowErrors = errors !== null;
  const { menuType, dishes, menuPdfKey, menuUrl } = draft;

  switch (section) {
    case 'details':
      return (
        <DetailsEditor
          draft={draft}
          onChange={onChange}
          errors={errors ?? {}}
          shouldShowErrors={shouldShowErrors}
        >
          {hostNameField}
        </DetailsEditor>
      );
    case 'menu':
      return (
        <MenuEditor
          eventId={eventId}
          savedPdfKey={savedPdfKey}
          value={{ menuType, dishes, menuPdfKey, menuUrl }}
          onChange={onChange}
          shouldShowErrors={shouldShowErrors}
          onBusyChange={onUploadPendingChange}
        />
      );
    case 'dressCode':
      return <DraftDressCodeEditor draft={draft} onChange={onChange} />;
    case 'questions':
      return (
        <QuestionsSection
          draft={draft}
          onChange={onChange}
          context={context}
          listError={translateError(errors?.questions)}
          shouldShowErrors={shouldShowErrors}
          isCurrencyLocked={isCurrencyLocked}
          onOpenQuestion={onOpenQuestion}
        />
      );
    case 'howToPay':
      return (
        <PaymentInstructionsEditor
          value={draft.paymentInstructions}
          onChange={(paymentInstructions) => onChange({ paymentInstructions })}
          shouldShowErrors={shouldShowErrors}
        />
      );
    case 'schedule':
      return (
        <>
          <TextField
            label={t('wizard.edit.hostNote')}
            placeholder={t('wizard.edit.hostNotePlaceholder')}
            value={draft.hostNote ?? ''}
            onChangeText={(text) => onChange({ hostNote: text || null })}
            counterLimit={LIMITS.messageLength}
            error={translateError(errors?.hostNote)}
            multiline
          />
          <Section title={t('wizard.edit.schedule')}>
            <ScheduleEditor
              value={draft.schedule}
              onChange={(schedule) => onChange({ schedule })}
              shouldShowErrors={shouldShowErrors}
            />
          </Section>
        </>
      );
  }
}
