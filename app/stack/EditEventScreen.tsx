import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '@/components/editor/ConflictSheet';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { ImpactSheet } from '@/components/editor/ImpactSheet';
import { isBackAction } from '@/components/editor/isBackAction';
import { SectionEditor } from '@/components/editor/SectionEditor';
import { confirmDiscard } from '@/components/forms/confirmDiscard';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { QuestionEditor } from '@/components/questions/QuestionEditor';
import { GroupChatSheet } from '@/components/settings/GroupChatSheet';
import { EventGate } from '@/components/shell/EventGate';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { EDIT_SECTIONS, type EditSection } from '@/constants/editorSections';
import { useEventEdit } from '@/hooks/useEventEdit';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { EventRecord } from '@/schemas/event';
import type { Notice } from '@/schemas/notice';
import type { RouteProps } from '@/types/routes';

type EventEditorProps = { event: EventRecord; section: EditSection };

function EventEditor({ event, section }: EventEditorProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const [isUploadPending, setIsUploadPending] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [notice, setNotice] = useState<Notice | null>(null);
  const edit = useEventEdit(event, {
    shouldCheckAnswers: section === 'questions',
    onSaved(savedNotice) {
      if (!savedNotice) showToast(t('common.saved'));
      setNotice(savedNotice);
      setIsSaved(true);
    },
  });
  const { draft, updateDraft, context, invalidSubmitCount } = edit;
  const { selectedQuestion, openQuestion, closeQuestion } =
    edit.questionSelection;

  // Leaves after the render in which the draft became clean, so that nothing asks to discard it.
  useEffect(() => {
    if (isSaved && notice === null) navigation.goBack();
  }, [isSaved, notice, navigation]);

  async function confirmLeaving(action: NavigationAction) {
    const isConfirmed = await confirmDiscard(t, {
      title: t('wizard.edit.discardTitle'),
      message: t('wizard.edit.discardMessage'),
    });
    if (!isConfirmed) return;
    edit.discardUpload();
    navigation.dispatch(action);
  }

  usePreventRemove(
    edit.isDirty || isUploadPending || selectedQuestion !== undefined,
    ({ data: { action } }) => {
      if (selectedQuestion && isBackAction(action)) closeQuestion();
      else if (!edit.isSaving) void confirmLeaving(action);
    },
  );

  function saveEdit() {
    if (isUploadPending) showToast(t('wizard.uploadUnfinished'), 'warning');
    else edit.saveDraft();
  }

  if (selectedQuestion) {
    return (
      <QuestionEditor
        draft={draft}
        onChange={updateDraft}
        question={selectedQuestion}
        context={context}
        wasSubmitted={invalidSubmitCount > 0}
        onClose={closeQuestion}
      />
    );
  }

  return (
    <EditorScreen
      title={t(`wizard.titles.${section}`)}
      subtitle={event.title}
      invalidSubmitCount={invalidSubmitCount}
      footer={
        <>
          <ErrorBanner message={edit.errorMessage} />
          <Button
            label={t('wizard.edit.save')}
            isLoading={edit.isSaving || (edit.isLoadingAnswers && !isOffline)}
            onPress={saveEdit}
          />
        </>
      }
    >
      <SectionEditor
        section={section}
        eventId={event.id}
        draft={draft}
        onChange={updateDraft}
        context={context}
        errors={invalidSubmitCount > 0 ? edit.parseDraft().errors : null}
        savedPdfKey={event.menuPdfKey}
        isCurrencyLocked={edit.isCurrencyLocked}
        onUploadPendingChange={setIsUploadPending}
        onOpenQuestion={openQuestion}
      />
      <ConflictSheet
        conflict={edit.conflict}
        onResolve={edit.resolveConflict}
        onClose={edit.dismissConflict}
      />
      <ImpactSheet
        draft={draft}
        parties={edit.affectedParties}
        onConfirm={edit.confirmImpact}
        onClose={edit.dismissImpact}
      />
      <GroupChatSheet
        event={event}
        notice={notice}
        onClose={() => setNotice(null)}
      />
    </EditorScreen>
  );
}

export function EditEventScreen({ route }: RouteProps<'EditEvent'>) {
  const { t } = useTranslation();
  // The parameter can come from a link, so it may name no section.
  const section =
    EDIT_SECTIONS.find((name) => name === route.params.section) ?? 'details';

  return (
    <EventGate
      eventId={route.params.eventId}
      title={t(`wizard.titles.${section}`)}
      isAdministratorOnly
    >
      {({ event }) => (
        <EventEditor
          key={`${event.id}/${section}`}
          event={event}
          section={section}
        />
      )}
    </EventGate>
  );
}
