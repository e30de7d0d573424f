import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeConflict } from '@/domain/event/describeConflict';
import {
  listConflictFields,
  type ConflictResolution,
  type EditConflict,
} from '@/domain/event/editConflicts';
import { useEventFormat } from '@/hooks/useEventFormat';

type ConflictSheetProps = {
  /** The sheet is open while this is set. */
  conflict: EditConflict | null;
  onResolve: (resolution: ConflictResolution) => void;
  onClose: () => void;
};

function ConflictDetails({
  conflict,
  onResolve,
}: { conflict: EditConflict } & Pick<ConflictSheetProps, 'onResolve'>) {
  const { t } = useTranslation();
  const { dateOptions } = useEventFormat(conflict.current);
  const fields = listConflictFields(conflict);
  // The server's refusal can arrive before the listener delivers the other version.
  const isLoading = fields.length === 0;

  return (
    <>
      <Text>{t('wizard.conflict.message')}</Text>
      {fields.map((field) => (
        <Banner
          key={field}
          tone="warning"
          icon="edit-3"
          title={t(`wizard.conflict.fields.${field}`)}
          message={describeConflict(field, conflict, dateOptions)}
        />
      ))}
      <Text variant="caption" tone="secondary">
        {t('wizard.conflict.consequence')}
      </Text>
      <Stack gap="sm">
        <Button
          label={t('wizard.conflict.keepMine')}
          isLoading={isLoading}
          onPress={() => onResolve('mine')}
        />
        <Button
          variant="secondary"
          label={t('wizard.conflict.takeTheirs')}
          isDisabled={isLoading}
          onPress={() => onResolve('theirs')}
        />
      </Stack>
    </>
  );
}

export function ConflictSheet({
  conflict,
  onResolve,
  onClose,
}: ConflictSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={conflict !== null}
      onClose={onClose}
      title={t('wizard.conflict.title')}
    >
      {conflict && (
        <ConflictDetails conflict={conflict} onResolve={onResolve} />
      )}
    </Sheet>
  );
}
