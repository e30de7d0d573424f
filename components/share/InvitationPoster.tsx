import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { DressCodeDetail } from '@/components/event/DressCodeDetail';
import { EventHero } from '@/components/event/EventHero';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fixedColors, radii, spacing } from '@/constants/theme';
import { formatEventCode } from '@/domain/invitation/eventCode';
import { useTheme } from '@/hooks/useTheme';
import type { EventRecord } from '@/schemas/event';

type InvitationPosterProps = {
  event: EventRecord;
  link: string;
  /** Pass to `captureRef`. */
  ref?: Ref<View>;
};

const QR_SIZE = 132;

/** The captured view is opaque and square-cornered, because chat apps fill transparent pixels with black. */
export function InvitationPoster({ event, link, ref }: InvitationPosterProps) {
  const { t } = useTranslation();
  const { shadows } = useTheme();

  return (
    <View style={[styles.frame, { boxShadow: shadows.floating }]}>
      <View
        ref={ref}
        collapsable={false}
        testID="invitation-poster"
        style={styles.poster}
      >
        <EventHero event={event} isCentered style={styles.cover}>
          <DressCodeDetail fields={event} isCentered />
        </EventHero>
        <Stack gap="none" align="center" style={styles.codeSection}>
          <Stack gap="none" align="center">
            <Text variant="caption" align="center" style={styles.caption}>
              {t('share.codeLabel')}
            </Text>
            <Text
              variant="figure"
              align="center"
              selectable
              testID="event-code"
              style={styles.code}
            >
              {formatEventCode(event.code)}
            </Text>
          </Stack>
          <View
            accessible
            role="img"
            aria-label={t('share.qrLabel')}
            testID="event-qr"
            style={styles.qrCode}
          >
            <QRCode
              value={link}
              size={QR_SIZE}
              color={fixedColors.ink}
              backgroundColor={fixedColors.white}
            />
          </View>
          <Text
            variant="small"
            align="center"
            selectable
            style={styles.caption}
          >
            {link}
          </Text>
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  poster: { backgroundColor: fixedColors.white },
  cover: { borderRadius: 0, paddingBottom: spacing.xl, gap: spacing.md },
  codeSection: { padding: spacing.lg },
  // The padding is the quiet zone that a scanner needs.
  qrCode: { padding: spacing.md },
  code: { color: fixedColors.ink, letterSpacing: 1 },
  caption: { maxWidth: '100%', color: fixedColors.deepViolet },
});
