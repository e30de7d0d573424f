import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/shell/AppScreen';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import {
  findInvitationKey,
  type InvitationKey,
} from '@/domain/invitation/invitationLinks';

type CodeEntryProps = {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (key: InvitationKey) => void;
  /** Why the submitted code led to no event. */
  error?: string;
  isLoading?: boolean;
  /** Shown above the field. */
  header: ReactNode;
  /** Shown below the field. */
  children?: ReactNode;
};

/** A whole screen that takes a typed code, or a pasted link or message. */
export function CodeEntry({
  text,
  onChangeText,
  onSubmit,
  error,
  isLoading,
  header,
  children,
}: CodeEntryProps) {
  const { t } = useTranslation();
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function submitText() {
    const key = findInvitationKey(text);
    if (key) onSubmit(key);
    else setInvalidText(text);
  }

  return (
    <AppScreen
      title={t('join.title')}
      footer={
        <Button
          label={t('join.findEvent')}
          icon="search"
          isLoading={isLoading}
          onPress={submitText}
        />
      }
    >
      {header}
      <TextField
        label={t('join.codeLabel')}
        icon="hash"
        placeholder={t('join.codePlaceholder')}
        error={invalidText === text ? t('join.codeInvalid') : error}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submitText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
      {children}
    </AppScreen>
  );
}
