import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatMarkedName } from '@/domain/names/shownName';
import { useOwnContact } from '@/hooks/useOwnContact';

type NamePreviewProps = {
  shownName: string;
  nameMark?: number;
  /** The full name that the user lets administrators see. */
  sharedFullName?: string;
  isHiddenFromGuests?: boolean;
  isUnsaved: boolean;
};

type AudienceViewProps = {
  label: string;
  shownName: string;
  nameMark: number;
  testID: string;
  children: ReactNode;
};

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={13} tone="secondary" />
      <Text variant="caption" tone="secondary" style={styles.detail}>
        {text}
      </Text>
    </Row>
  );
}

function AudienceView({
  label,
  shownName,
  nameMark,
  testID,
  children,
}: AudienceViewProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md" testID={testID}>
      {shownName ? (
        <PersonAvatar name={shownName} nameMark={nameMark} size={48} />
      ) : (
        <IconChip icon="user" size={48} isOnTint />
      )}
      <Stack gap="xxs" flex={1}>
        <Text variant="small" weight="semibold" tone="primary">
          {label}
        </Text>
        <Text variant="cardTitle" tone={shownName ? 'default' : 'secondary'}>
          {shownName
            ? formatMarkedName(shownName, nameMark)
            : t('profile.preview.noName')}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

/** Everything personal that a guest and an administrator each see of the user. */
export function NamePreview({
  shownName,
  nameMark = 1,
  sharedFullName,
  isHiddenFromGuests = false,
  isUnsaved,
}: NamePreviewProps) {
  const { t } = useTranslation();
  const phone = useOwnContact('phone');
  const email = useOwnContact('email');
  const sharedPhone = phone.isShared ? phone.text : null;
  const sharedEmail = email.isShared ? email.text : null;
  const sharesNoContact =
    phone.isLoaded && email.isLoaded && !sharedPhone && !sharedEmail;
  const nameProps = { shownName, nameMark };

  return (
    <Card tone="primary">
      <Row justify="space-between" isWrapping style={styles.header}>
        <Text variant="label" weight="semibold" headingLevel={2}>
          {t('profile.preview.title')}
        </Text>
        {isUnsaved ? (
          <Badge
            label={t('profile.preview.unsaved')}
            icon="edit-2"
            tone="warning"
          />
        ) : (
          <Icon name="eye" size={18} tone="primary" />
        )}
      </Row>
      <AudienceView
        {...nameProps}
        label={t('profile.preview.guests')}
        testID="guest-preview"
      >
        {isHiddenFromGuests ? (
          <Detail icon="eye-off" text={t('profile.preview.hiddenList')} />
        ) : (
          <Detail icon="lock" text={t('profile.preview.nameOnly')} />
        )}
      </AudienceView>
      <Divider />
      <AudienceView
        {...nameProps}
        label={t('profile.preview.administrators')}
        testID="administrator-preview"
      >
        {sharedFullName ? (
          <Detail icon="user-check" text={sharedFullName} />
        ) : null}
        {sharedPhone ? <Detail icon="phone" text={sharedPhone} /> : null}
        {sharedEmail ? <Detail icon="mail" text={sharedEmail} /> : null}
        {sharesNoContact && (
          <Detail icon="lock" text={t('profile.preview.noContacts')} />
        )}
      </AudienceView>
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the badge, so that the first keystroke does not move the form.
  header: { minHeight: 26 },
  detail: { flex: 1 },
});
