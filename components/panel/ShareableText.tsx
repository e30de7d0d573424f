import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/components/ui/useCopyText';
import { useShareText } from '@/hooks/useShareText';

type ShareableTextProps = { text: string; isPrimary?: boolean; testID: string };

/** A message for a chat app, with buttons that share and copy it. */
export function ShareableText({
  text,
  isPrimary = false,
  testID,
}: ShareableTextProps) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const copyText = useCopyText();

  return (
    <Stack>
      <Card tone="teal" padding="md">
        <Text variant="label" weight="regular" selectable testID={testID}>
          {text}
        </Text>
      </Card>
      <Row>
        <Button
          icon="share-2"
          label={t('panel.shareText')}
          variant={isPrimary ? 'primary' : 'tinted'}
          isSmall={!isPrimary}
          style={styles.share}
          onPress={() => void shareText(text)}
        />
        <IconButton
          icon="copy"
          label={t('panel.copyText')}
          isTinted
          onPress={() => void copyText(text)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
});
