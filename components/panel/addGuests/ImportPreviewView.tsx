import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import type { GuestImport } from '@/components/panel/addGuests/useGuestImport';
import { GroupedList, type RowGroup } from '@/components/panel/GroupedList';
import { GroupHeader } from '@/components/panel/GroupHeader';
import { describeCompanions } from '@/components/panel/PartyRow';
import { AppScreen } from '@/components/shell/AppScreen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type {
  ImportPreview,
  ImportRow,
} from '@/domain/guestImport/importPreview';
import type {
  GuestListLine,
  GuestListProblem,
} from '@/domain/guestImport/parseGuestList';
import { joinDetails } from '@/domain/text/joinDetails';

type ImportPreviewViewProps = {
  preview: ImportPreview;
  guestImport: GuestImport;
  attendingField: ReactElement;
};
type PreviewRow =
  ImportRow | ((GuestListLine | GuestListProblem) & { id: string });

function toLineRow(line: GuestListLine | GuestListProblem): PreviewRow {
  return { ...line, id: String(line.lineNumber) };
}

export function ImportPreviewView({
  preview: { rows, problems, skippedLines },
  guestImport,
  attendingField,
}: ImportPreviewViewProps) {
  const { t } = useTranslation();
  const { selectedIds, personCount, isPending, errorMessage, closePreview } =
    guestImport;
  const groups: RowGroup<PreviewRow>[] = [
    {
      id: 'problems',
      header: (
        <GroupHeader
          tone="danger"
          title={t('guestList.problemsTitle', { count: problems.length })}
          subtitle={t('guestList.problemsDetail')}
        />
      ),
      rows: problems.map(toLineRow),
    },
    {
      id: 'parties',
      header: <GroupHeader title={t('guestList.rowsTitle')} />,
      rows,
    },
    {
      id: 'skipped',
      header: (
        <GroupHeader
          title={t('guestList.skippedTitle', { count: skippedLines.length })}
          subtitle={t('guestList.skippedDetail')}
        />
      ),
      rows: skippedLines.map(toLineRow),
    },
  ];

  function renderRow(row: PreviewRow) {
    if ('text' in row)
      return (
        <ListRow
          title={row.text}
          trailing={t('guestList.line', { lineNumber: row.lineNumber })}
          subtitle={'error' in row ? t(row.error) : undefined}
        />
      );
    const { id, name, companionNames, unnamedCompanionCount, repetition } = row;
    const isSelected = selectedIds.includes(id);
    return (
      <ChoiceRow
        kind="checkbox"
        label={name}
        detail={joinDetails([
          describeCompanions(companionNames, t),
          unnamedCompanionCount > 0 &&
            t('guestList.unnamedCompanions', { count: unnamedCompanionCount }),
        ])}
        trailing={
          repetition && (
            <Badge
              icon="alert-triangle"
              tone="warning"
              label={t(`guestList.repetition.${repetition}`)}
            />
          )
        }
        isSelected={isSelected}
        onPress={() => guestImport.setRowSelected(id, !isSelected)}
      />
    );
  }

  return (
    <AppScreen
      testID="import-preview"
      title={t('guestList.preview')}
      isScrollable={false}
      onBack={closePreview}
      actions={
        <IconButton
          icon="edit-2"
          label={t('guestList.editList')}
          isTinted
          onPress={closePreview}
        />
      }
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            icon="user-plus"
            label={t('guestList.add', { count: personCount })}
            isLoading={isPending}
            isDisabled={personCount === 0}
            onPress={guestImport.addSelectedRows}
          />
        </>
      }
    >
      <GroupedList
        header={attendingField}
        groups={groups.filter((group) => group.rows.length > 0)}
        renderRow={renderRow}
      />
    </AppScreen>
  );
}
