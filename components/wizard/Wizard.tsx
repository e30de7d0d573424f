import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { isBackAction } from '@/components/editor/isBackAction';
import { SectionEditor } from '@/components/editor/SectionEditor';
import { NameChoiceField } from '@/components/forms/NameChoiceField';
import { QuestionEditor } from '@/components/questions/QuestionEditor';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/showToast';
import { StepProgress } from '@/components/ui/StepProgress';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { AccountWarning } from '@/components/wizard/AccountWarning';
import { PublishFooter } from '@/components/wizard/PublishFooter';
import { TemplateGrid } from '@/components/wizard/TemplateGrid';
import { usePublishEvent } from '@/components/wizard/usePublishEvent';
import { WIZARD_STEPS, type WizardStep } from '@/constants/editorSections';
import type { TemplateKey } from '@/constants/templateKeys';
import {
  applyTemplate,
  listInvalidSteps,
  parseWizardDraft,
} from '@/domain/draft/wizardDraft';
import { EMPTY_NAMES, getEventNameChoice } from '@/domain/names/appearance';
import { useDraftContext } from '@/hooks/useDraftContext';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useQuestionSelection } from '@/hooks/useQuestionSelection';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWizardDraft } from '@/hooks/useWizardDraft';
import { createId } from '@/lib/createId';
import { removeUnsavedPdf } from '@/lib/menuPdf/removeUnsavedPdf';
import type { WizardDraft } from '@/schemas/eventDraft';

type WizardProps = { initialDraft: WizardDraft; onStartOver: () => void };

const OPTIONAL_STEPS: WizardStep[] = ['menu', 'dressCode'];

export function Wizard({ initialDraft, onStartOver }: WizardProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const navigation = useRootNavigation();
  const now = useNow();
  const profile = useProfile();
  const publishing = usePublishEvent();
  const { draft, updateDraft, updateEvent, hasWriteFailed } =
    useWizardDraft(initialDraft);
  const { step, event } = draft;
  const context = useDraftContext(event);
  const { selectedQuestion, openQuestion, closeQuestion } =
    useQuestionSelection(event, updateEvent);
  const [isResumed, setIsResumed] = useState(initialDraft.prefill !== null);
  const [isUploadPending, setIsUploadPending] = useState(false);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  const names = profile.status === 'ready' ? profile.data : null;
  const nameChoice =
    draft.nameChoice ?? getEventNameChoice(names ?? EMPTY_NAMES);
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const previousStep = WIZARD_STEPS[stepIndex - 1];
  const nextStep = WIZARD_STEPS[stepIndex + 1];
  const parseDraft = () =>
    parseWizardDraft({ ...draft, nameChoice }, context, now);

  function openStep(targetStep: WizardStep, { shouldShowErrors = false } = {}) {
    if (isUploadPending) {
      showToast(t('wizard.uploadUnfinished'), 'warning');
      return;
    }
    setIsResumed(false);
    setInvalidSubmitCount(shouldShowErrors ? invalidSubmitCount + 1 : 0);
    updateDraft({ step: targetStep });
  }

  function selectTemplate(templateKey: TemplateKey) {
    updateDraft(applyTemplate(draft, templateKey, { t, createId }));
    openStep('details');
  }

  function advanceTo(targetStep: WizardStep) {
    if (listInvalidSteps(parseDraft().errors).includes(step))
      openStep(step, { shouldShowErrors: true });
    else openStep(targetStep);
  }

  function publishDraft() {
    const { value, errors } = parseDraft();
    const [invalidStep] = listInvalidSteps(errors);
    if (invalidStep) {
      openStep(invalidStep, { shouldShowErrors: true });
      return;
    }
    updateDraft({ wasSubmitted: true });
    void publishing.run(value);
  }

  async function confirmStartOver() {
    const isConfirmed = await confirm({
      title: t('wizard.draft.startOverTitle'),
      message: t('wizard.draft.startOverMessage'),
      confirmLabel: t('wizard.draft.startOverConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!draft.wasSubmitted) removeUnsavedPdf(event.menuPdfKey, null);
    onStartOver();
  }

  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (!isBackAction(action)) navigation.dispatch(action);
    else if (selectedQuestion) closeQuestion();
    else if (previousStep && !publishing.isPending) openStep(previousStep);
  });

  if (selectedQuestion) {
    return (
      <QuestionEditor
        draft={event}
        onChange={updateEvent}
        question={selectedQuestion}
        context={context}
        wasSubmitted={invalidSubmitCount > 0}
        onClose={closeQuestion}
      />
    );
  }

  const errors = invalidSubmitCount > 0 ? parseDraft().errors : null;
  const hasTemplate = draft.prefill !== null;
  const startOverAction = {
    label: t('wizard.draft.startOver'),
    onPress: () => void confirmStartOver(),
  };
  const footer = nextStep ? (
    <Button label={t('common.next')} onPress={() => advanceTo(nextStep)} />
  ) : (
    <PublishFooter
      refusal={publishing.refusal}
      isPending={publishing.isPending}
      onPublish={publishDraft}
    />
  );

  return (
    <EditorScreen
      // Each step starts at the top.
      key={step}
      title={t(`wizard.titles.${step}`)}
      subtitle={
        OPTIONAL_STEPS.includes(step) ? t('wizard.optionalStep') : event.title
      }
      actions={
        hasTemplate &&
        !isResumed && (
          <IconButton
            {...startOverAction}
            icon="rotate-ccw"
            tone="neutral"
            isDisabled={publishing.isPending}
          />
        )
      }
      footer={hasTemplate && footer}
      invalidSubmitCount={invalidSubmitCount}
    >
      <StepProgress step={stepIndex + 1} stepCount={WIZARD_STEPS.length} />
      {isResumed && (
        <Banner
          icon="save"
          message={t('wizard.draft.resumed')}
          action={startOverAction}
          onDismiss={() => setIsResumed(false)}
        />
      )}
      {hasWriteFailed && (
        <Banner tone="danger" message={t('wizard.draft.saveFailed')} />
      )}
      {step === 'questions' && <AccountWarning />}
      {step === 'template' ? (
        <TemplateGrid
          value={hasTemplate ? event.templateKey : null}
          onSelect={selectTemplate}
        />
      ) : (
        <SectionEditor
          section={step}
          eventId={draft.eventId}
          draft={event}
          onChange={updateEvent}
          context={context}
          errors={errors}
          onUploadPendingChange={setIsUploadPending}
          onOpenQuestion={openQuestion}
          hostNameField={
            <NameChoiceField
              names={names}
              value={nameChoice}
              onChange={(choice) => updateDraft({ nameChoice: choice })}
              hint={t('wizard.details.hostHint')}
              error={translateError(errors?.nameChoice)}
            />
          }
        />
      )}
    </EditorScreen>
  );
}
