import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ProfileNames } from '@/schemas/profile';
import type { ProfileNamesForm } from './useProfileNamesForm';

function getToggleDetailKey({
  fullName,
  nickname,
  showNickname,
}: ProfileNames) {
  if (fullName === '') return 'onlyNickname';
  if (nickname === null) return 'nicknameMissing';
  return showNickname ? 'showingNickname' : 'showingFullName';
}

export function NamesSection({ form }: { form: ProfileNamesForm }) {
  const { t } = useTranslation();
  const { control, typedNames, setShowNickname } = form;

  return (
    <Section title={t('profile.names.title')}>
      <FormTextField
        control={control}
        name="fullName"
        label={t('profile.names.fullName')}
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="nickname"
        label={t('profile.names.nickname')}
        icon="smile"
        autoComplete="off"
        autoCorrect={false}
      />
      <ListGroup>
        <SwitchRow
          label={t('profile.names.showNickname')}
          detail={t(`profile.names.${getToggleDetailKey(typedNames)}`)}
          value={typedNames.showNickname}
          onChange={setShowNickname}
        />
      </ListGroup>
    </Section>
  );
}
