import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { NameChoice, ProfileNames } from '@/schemas/profile';

type NameChoiceFieldProps = {
  names: ProfileNames | null;
  /** Start from `getEventNameChoice(names ?? EMPTY_NAMES)`. */
  value: NameChoice;
  onChange: (value: NameChoice) => void;
  /** Translated. */
  error?: string;
  /** States who will see the name. */
  hint?: string;
  inputRef?: Ref<TextInput>;
};

/** One field with a nickname switch, or two chips for a profile that has both names. */
export function NameChoiceField({
  names,
  value,
  onChange,
  error,
  hint,
  inputRef,
}: NameChoiceFieldProps) {
  const { t } = useTranslation();
  const fullName = names?.fullName ?? '';
  const nickname = names?.nickname ?? '';

  function selectStoredName(isNickname: boolean) {
    onChange({ name: isNickname ? nickname : fullName, isNickname });
  }

  /** A typed name stays. A stored one is not relabeled, so that a full name never becomes the nickname. */
  function toggleNickname(isNickname: boolean) {
    if (value.name === (isNickname ? fullName : nickname))
      selectStoredName(isNickname);
    else onChange({ ...value, isNickname });
  }

  function renderInput(label: string, inputHint?: string) {
    return (
      <TextField
        ref={inputRef}
        label={label}
        hint={inputHint}
        error={error}
        placeholder={t(
          value.isNickname
            ? 'join.nicknamePlaceholder'
            : 'join.namePlaceholder',
        )}
        value={value.name}
        onChangeText={(name) => onChange({ ...value, name })}
        autoCapitalize="words"
        autoComplete={value.isNickname ? 'off' : 'name'}
        autoCorrect={false}
        enterKeyHint="done"
      />
    );
  }

  if (fullName === '' || nickname === '') {
    return (
      <Stack gap="xs">
        {renderInput(t('join.nameLabel'), hint)}
        <SwitchRow
          label={t('join.isNickname')}
          value={value.isNickname}
          onChange={toggleNickname}
          isFlush
        />
      </Stack>
    );
  }

  const isFullNameChosen = !value.isNickname && value.name === fullName;
  return (
    <Stack gap="md">
      <ChipGroup
        label={t('join.nameLabel')}
        options={[
          { value: 'fullName', label: fullName, icon: 'user' },
          { value: 'nickname', label: nickname, icon: 'smile' },
        ]}
        value={isFullNameChosen ? 'fullName' : 'nickname'}
        onChange={(kind) => selectStoredName(kind === 'nickname')}
      />
      {!isFullNameChosen && renderInput(t('join.eventNickname'))}
      <Caption text={hint} />
    </Stack>
  );
}
