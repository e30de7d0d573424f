import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PartyAvatar } from '@/components/people/PartyAvatar';
import { useOpenLink } from '@/components/shell/useOpenLink';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { buildEmailLink, buildPhoneLink } from '@/domain/panel/contactLinks';
import { getPartyName } from '@/domain/party/persons';
import { joinDetails } from '@/domain/text/joinDetails';
import { formatPhone } from '@/schemas/contact';
import type { Party } from '@/schemas/party';

type ContactRowProps = { party: Party; phone?: string; email?: string };

export const ContactRow = memo(function ContactRow({
  party,
  phone,
  email,
}: ContactRowProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const name = getPartyName(party);

  return (
    <View testID="contact-row">
      <ListRow
        title={name}
        leading={<PartyAvatar party={party} />}
        action={
          <>
            {email ? (
              <IconButton
                icon="mail"
                label={t('panel.contacts.email', { name })}
                isTinted
                onPress={() => openLink(buildEmailLink(email))}
              />
            ) : null}
            {phone ? (
              <IconButton
                icon="phone"
                tone="teal"
                label={t('panel.contacts.call', { name })}
                isTinted
                onPress={() => openLink(buildPhoneLink(phone))}
              />
            ) : null}
          </>
        }
      />
      <Text
        variant="label"
        weight="regular"
        tone="secondary"
        selectable
        style={styles.values}
      >
        {joinDetails([phone && formatPhone(phone), email])}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  values: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
