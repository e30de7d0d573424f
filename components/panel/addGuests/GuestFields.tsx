import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OTHER_NAME_INPUT_PROPS } from '@/components/forms/inputProps';
import type { GuestForm } from '@/components/panel/addGuests/useGuestForm';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { LIMITS } from '@/constants/limits';
import { isNameInEvent } from '@/domain/guestImport/importPreview';
import type { Party } from '@/schemas/party';

type GuestFieldsProps = { form: GuestForm; parties: Party[] };

export function GuestFields({
  form: { control, typedName, isPending },
  parties,
}: GuestFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'companions',
  });

  function setCompanionCount(count: number) {
    if (count > fields.length) append({ name: '' }, { shouldFocus: false });
    else remove(count);
  }

  return (
    <Stack gap="lg">
      <FormTextField
        {...OTHER_NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('guestList.name')}
        hint={
          !isPending && isNameInEvent(typedName, parties)
            ? t('guestList.nameInEvent')
            : undefined
        }
      />
      <ListGroup>
        <Stepper
          label={t('guestList.companions')}
          value={fields.length}
          max={LIMITS.companionsPerParty}
          onChange={setCompanionCount}
        />
      </ListGroup>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          {...OTHER_NAME_INPUT_PROPS}
          control={control}
          name={`companions.${index}.name`}
          label={t('guestList.companionName', { number: index + 1 })}
        />
      ))}
    </Stack>
  );
}
