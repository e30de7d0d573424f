import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AnswerCard } from '@/components/answer/AnswerCard';
import { AnswerFooter } from '@/components/answer/AnswerFooter';
import { AnswerHeader } from '@/components/answer/AnswerHeader';
import { CopyAnswerForm } from '@/components/answer/CopyAnswerForm';
import { useFinishAnswering } from '@/components/answer/useFinishAnswering';
import { useScrollToItem } from '@/components/answer/useScrollToItem';
import { useTextDrafts } from '@/components/answer/useTextDrafts';
import { PinnedOutboxAlerts } from '@/components/offline/PinnedOutboxAlerts';
import { AttendanceControl } from '@/components/party/AttendanceControl';
import { AppScreen } from '@/components/shell/AppScreen';
import { DeferredUpdates, UrgentPart } from '@/components/ui/DeferredUpdates';
import { Sheet } from '@/components/ui/Sheet';
import { ATTENDANCE_QUESTION_ID } from '@/constants/attendance';
import { sizes, spacing } from '@/constants/theme';
import {
  getAttendanceState,
  getQuestionState,
} from '@/domain/party/questionState';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { usePlaces } from '@/hooks/usePlaces';
import type { EventRecord } from '@/schemas/event';
import type { Person } from '@/schemas/party';
import type { Question } from '@/schemas/question';

type AnswerFormProps = {
  editor: PartyEditor;
  person: Person;
  onSelectPerson: (personId: string) => void;
};

function renderQuestionPart({ item }: { item: Question }) {
  return <UrgentPart id={item.id} />;
}

function hasAnyCapacity({ attendance, questions }: EventRecord): boolean {
  return [attendance, ...questions.flatMap(({ options }) => options)].some(
    ({ capacity }) => capacity !== null,
  );
}

/** One person's attendance and questions. Every change is saved as it is made. */
export function AnswerForm({
  editor,
  person,
  onSelectPerson,
}: AnswerFormProps) {
  const { t } = useTranslation();
  const { event } = editor.context;
  const places = usePlaces(event.id, hasAnyCapacity(event));
  const drafts = useTextDrafts(editor, person.id);
  const { listRef, scrollToIndex, onScrollToIndexFailed } =
    useScrollToItem<Question>();
  const [copySheet, setCopySheet] = useState({ isOpen: false, questionId: '' });
  const openCopySheet = useLatestCallback((questionId: string) =>
    setCopySheet({ isOpen: true, questionId }),
  );
  const closeCopySheet = () => setCopySheet({ ...copySheet, isOpen: false });
  const { finish, flaggedQuestions, ...footerProps } = useFinishAnswering({
    editor,
    person,
    drafts,
    onBlocked: (question) => scrollToIndex(event.questions.indexOf(question)),
  });

  const stateSource = { ...editor, places };
  const { going, canGo } = getAttendanceState(person, stateSource);
  const areQuestionsShown =
    canGo && person.attending !== 'no' && !going.isWaiting;
  const findQuestion = (questionId: string) =>
    event.questions.find(({ id }) => id === questionId);
  const copiedQuestion = findQuestion(copySheet.questionId);

  const selectPerson = useLatestCallback((personId: string) => {
    drafts.saveDrafts();
    if (drafts.invalidQuestionId === undefined) onSelectPerson(personId);
  });

  function renderQuestion(questionId: string) {
    if (questionId === ATTENDANCE_QUESTION_ID)
      return (
        <AttendanceControl editor={editor} person={person} places={places} />
      );
    const question = findQuestion(questionId);
    if (!question || !areQuestionsShown) return null;
    return (
      <AnswerCard
        state={getQuestionState(question, person, stateSource)}
        personId={person.id}
        format={editor.format}
        isMissing={flaggedQuestions.includes(question)}
        draft={drafts.findDraft(question.id)}
        onChangeDraft={drafts.changeDraft}
        onSaveDrafts={drafts.saveDrafts}
        onCommand={editor.submitCommand}
        onCopyAnswer={
          editor.party.persons.length > 1 ? openCopySheet : undefined
        }
      />
    );
  }

  return (
    <>
      <DeferredUpdates renderUrgentPart={renderQuestion}>
        <AppScreen
          testID="answer-screen"
          title={
            editor.isOwnParty && person.isSelf
              ? t('answer.titleSelf')
              : t('answer.titleOther', { name: person.name })
          }
          subtitle={event.title}
          isScrollable={false}
          banner={
            <PinnedOutboxAlerts eventId={event.id} outbox={editor.outbox} />
          }
          footer={
            <AnswerFooter
              {...footerProps}
              editor={editor}
              person={person}
              onDone={finish}
            />
          }
        >
          <FlatList
            ref={listRef}
            data={areQuestionsShown ? event.questions : []}
            initialNumToRender={4}
            maxToRenderPerBatch={3}
            windowSize={9}
            // On Android, clipping takes the focus from a text field.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            onScrollToIndexFailed={onScrollToIndexFailed}
            style={styles.list}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <AnswerHeader
                editor={editor}
                person={person}
                areQuestionsShown={areQuestionsShown}
                onSelectPerson={selectPerson}
              />
            }
            renderItem={renderQuestionPart}
          />
        </AppScreen>
      </DeferredUpdates>
      <Sheet
        isOpen={copySheet.isOpen}
        onClose={closeCopySheet}
        title={t('answer.everyone.action')}
      >
        {copiedQuestion && (
          <CopyAnswerForm
            editor={editor}
            source={person}
            question={copiedQuestion}
            places={places}
            onDone={closeCopySheet}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen's padding, so that it does not clip the cards' shadows.
  list: { marginHorizontal: -sizes.screenPadding },
  content: {
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.xl,
  },
});
