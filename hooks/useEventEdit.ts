import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import { toEventDraft } from '@/domain/draft/eventDraft';
import { hasErrors, parseEventDraft } from '@/domain/draft/parseDraft';
import {
  listAffectedParties,
  type AffectedParty,
} from '@/domain/event/affectedParties';
import {
  resolveConflicts,
  type ConflictResolution,
} from '@/domain/event/editConflicts';
import { mergeEventEdit } from '@/domain/event/mergeEventEdit';
import { EMPTY_PLACES } from '@/domain/places/counters';
import { RefusalError } from '@/domain/refusal';
import { useAction } from '@/hooks/useAction';
import { useDraftContext } from '@/hooks/useDraftContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { usePlaces } from '@/hooks/usePlaces';
import { useQuestionSelection } from '@/hooks/useQuestionSelection';
import { callFunction } from '@/lib/firebase/callFunction';
import { liveSources } from '@/lib/live/sources';
import { removeUnsavedPdf } from '@/lib/menuPdf/removeUnsavedPdf';
import {
  eventContentSchema,
  type EventContent,
  type EventRecord,
} from '@/schemas/event';
import type { EventDraft } from '@/schemas/eventDraft';
import type { Notice } from '@/schemas/notice';

type EventEditOptions = {
  /** Listens to the places and the parties, to check the edit against the answers. */
  shouldCheckAnswers: boolean;
  onSaved: (notice: Notice | null) => void;
};

/** Holds an edit of a published event, from its draft through conflicts and confirmation to the save. */
export function useEventEdit(
  event: EventRecord,
  { shouldCheckAnswers, onSaved }: EventEditOptions,
) {
  const locale = useLanguage();
  const now = useNow();
  const current = useMemo(() => eventContentSchema.parse(event), [event]);
  // The content that the edit started from.
  const [previous, setPrevious] = useState(current);
  const uneditedDraft = useMemo(
    () => toEventDraft(previous, locale),
    [previous, locale],
  );
  const [draft, setDraft] = useState(uneditedDraft);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const [affectedParties, setAffectedParties] = useState<AffectedParty[]>([]);

  const partiesState = useLive(
    shouldCheckAnswers ? liveSources.parties(event.id) : null,
  );
  const places = usePlaces(event.id, shouldCheckAnswers) ?? EMPTY_PLACES;
  const context = useDraftContext(draft, places);
  const questionSelection = useQuestionSelection(draft, updateDraft);
  const isDirty = !dequal(draft, uneditedDraft);

  function restartEdit(base: EventContent, content: EventContent) {
    setPrevious(base);
    setDraft(toEventDraft(content, locale));
  }

  // An untouched form follows the event, which may have opened from a stale cache.
  const [lastSeen, setLastSeen] = useState(current);
  if (current !== lastSeen) {
    setLastSeen(current);
    if (!isDirty && !questionSelection.selectedQuestion)
      restartEdit(current, current);
  }

  function updateDraft(patch: Partial<EventDraft>) {
    setDraft((latest) => ({ ...latest, ...patch }));
  }

  /** An event that has started stays editable, as long as its start is unchanged. */
  function parseDraft() {
    return parseEventDraft(
      draft,
      context,
      draft.startsAt === previous.startsAt ? 0 : now,
    );
  }

  function findAffectedParties(content: EventContent): AffectedParty[] {
    if (!shouldCheckAnswers) return [];
    if (partiesState.status !== 'ready') throw new RefusalError('network');
    return listAffectedParties(partiesState.data, content);
  }

  const saving = useAction(
    async (
      base: EventContent,
      next: EventContent,
      isImpactConfirmed: boolean,
    ) => {
      const { content, conflicts } = mergeEventEdit(current, base, next);
      if (conflicts.length > 0) throw new RefusalError('editConflict');

      const unconfirmedParties = isImpactConfirmed
        ? []
        : findAffectedParties(content);
      setAffectedParties(unconfirmedParties);
      if (unconfirmedParties.length > 0) return;

      const { notice } = await callFunction('updateEvent', {
        eventId: event.id,
        previous: base,
        next,
      });
      restartEdit(next, next);
      onSaved(notice);
    },
  );

  function submitDraft({ isImpactConfirmed = false } = {}) {
    setAffectedParties([]);
    const result = parseDraft();
    if (!isDirty) onSaved(null);
    else if (hasErrors(result)) setInvalidSubmitCount((count) => count + 1);
    else void saving.run(previous, result.value, isImpactConfirmed);
  }

  /** After a lost reply the server may have saved the upload, so it is kept. */
  function discardUpload() {
    if (saving.refusal?.code !== 'network')
      removeUnsavedPdf(draft.menuPdfKey, event.menuPdfKey);
  }

  function buildConflict() {
    return { current, previous, next: parseDraft().value };
  }

  /** Restarts the edit from the current event. Keeping one's own version also saves it. */
  function resolveConflict(resolution: ConflictResolution) {
    const next = resolveConflicts(buildConflict(), resolution);
    if (draft.menuPdfKey !== next.menuPdfKey) discardUpload();
    restartEdit(current, next);
    saving.clearError();
    if (resolution === 'mine') void saving.run(current, next, false);
  }

  const hasConflict = saving.refusal?.code === 'editConflict';
  return {
    draft,
    updateDraft,
    discardUpload,
    questionSelection,
    parseDraft,
    context,
    // A currency that was changed before the lock stays editable, so that it can be changed back.
    isCurrencyLocked:
      places.isCurrencyLocked && draft.currency === event.currency,
    isDirty,
    invalidSubmitCount,
    isLoadingAnswers: shouldCheckAnswers && partiesState.status === 'loading',
    isSaving: saving.isPending,
    errorMessage: hasConflict ? null : saving.errorMessage,
    saveDraft: () => submitDraft(),
    affectedParties,
    confirmImpact: () => submitDraft({ isImpactConfirmed: true }),
    dismissImpact: () => setAffectedParties([]),
    conflict: hasConflict ? buildConflict() : null,
    resolveConflict,
    dismissConflict: saving.clearError,
  };
}
