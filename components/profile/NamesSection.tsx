import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  FULL_NAME_INPUT_PROPS,
  NICKNAME_INPUT_PROPS,
} from '@/components/forms/inputProps';
import type { ProfileNamesForm } from '@/components/profile/useProfileNamesForm';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  countFullNameEvents,
  type NameSettings,
} from '@/domain/names/nameSettings';

type NamesSectionProps = {
  form: ProfileNamesForm;
  appearances: NameSettings['appearances'];
};

function describeVisibility(settings: NameSettings, t: TFunction): string {
  const { fullName, nickname, showNickname } = settings.names;
  if (fullName === '') return t('profile.names.onlyNickname');
  if (nickname === null) return t('profile.names.nicknameMissing');
  if (!showNickname) return t('profile.names.showingFullName');
  const count = countFullNameEvents(settings);
  return count > 0
    ? t('profile.names.exceptions', { count })
    : t('profile.names.showingNickname');
}

export function NamesSection({ form, appearances }: NamesSectionProps) {
  const { t } = useTranslation();
  const { control, typedNames, setShowNickname } = form;

  return (
    <Section title={t('profile.names.title')}>
      <FormTextField
        control={control}
        name="fullName"
        label={t('profile.names.fullName')}
        {...FULL_NAME_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="nickname"
        label={t('profile.names.nickname')}
        {...NICKNAME_INPUT_PROPS}
      />
      <ListGroup>
        <SwitchRow
          label={t('profile.names.showNickname')}
          detail={describeVisibility({ names: typedNames, appearances }, t)}
          value={typedNames.showNickname}
          onChange={setShowNickname}
        />
      </ListGroup>
    </Section>
  );
}
