import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { AddedAttending } from '@/components/panel/addGuests/AttendingField';
import { showToast } from '@/components/ui/showToast';
import {
  countListedPersons,
  previewImport,
  removePartyLines,
  type ImportPreview,
} from '@/domain/guestImport/importPreview';
import { useAction } from '@/hooks/useAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { createId } from '@/lib/createId';
import { callFunction } from '@/lib/firebase/callFunction';
import type { Party } from '@/schemas/party';

/** A pasted list goes from `text` to `preview` to the server. Repeated names start unselected. */
export function useGuestImport(
  eventId: string,
  parties: Party[],
  attending: AddedAttending,
) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [text, setText] = useState('');
  const [hasTriedPreview, setHasTriedPreview] = useState(false);
  const [hasRemainingProblems, setHasRemainingProblems] = useState(false);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedRows =
    preview?.rows.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const personCount = countListedPersons(selectedRows);
  const isBlank = text.trim() === '';

  const { run, isPending, errorMessage, clearError } = useAction(async () => {
    await callFunction('addParties', {
      eventId,
      attending,
      parties: selectedRows.map(
        ({ id, name, companionNames, unnamedCompanionCount }) => ({
          partyId: id,
          name,
          companionNames,
          unnamedCompanionCount,
        }),
      ),
    });
    showToast(t('guestList.added', { count: personCount }));
    if (preview?.problems.length) {
      setText(removePartyLines(text, preview));
      setPreview(null);
      setHasRemainingProblems(true);
    } else if (navigation.isFocused()) {
      navigation.popTo('Panel', {
        eventId,
        screen: 'Attendees',
        params: { filter: 'all' },
      });
    }
  });

  function showPreview() {
    setHasTriedPreview(true);
    if (isBlank) return;
    const nextPreview = previewImport(text, parties, createId);
    Keyboard.dismiss();
    setPreview(nextPreview);
    setSelectedIds(
      nextPreview.rows
        .filter(({ repetition }) => repetition === null)
        .map(({ id }) => id),
    );
  }

  function closePreview() {
    clearError();
    setPreview(null);
  }

  function setRowSelected(rowId: string, isSelected: boolean) {
    setSelectedIds(
      isSelected
        ? [...selectedIds, rowId]
        : selectedIds.filter((id) => id !== rowId),
    );
  }

  return {
    text,
    textError:
      hasTriedPreview && isBlank ? t('guestList.listEmpty') : undefined,
    isBlank,
    hasRemainingProblems,
    preview,
    selectedIds,
    personCount,
    isPending,
    errorMessage,
    setText,
    showPreview,
    closePreview,
    setRowSelected,
    addSelectedRows: () => void run(),
  };
}

export type GuestImport = ReturnType<typeof useGuestImport>;
