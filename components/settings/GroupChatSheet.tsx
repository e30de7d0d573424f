import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/components/ui/useCopyText';
import { buildGroupChatText } from '@/domain/notices/groupChatText';
import { useLanguage } from '@/hooks/useLanguage';
import { useShareText } from '@/hooks/useShareText';
import { getAppConfig } from '@/lib/firebase/client';
import type { EventRecord } from '@/schemas/event';
import type { Notice } from '@/schemas/notice';

type GroupChatSheetProps = {
  event: EventRecord;
  /** The sheet is open while this is set. */
  notice: Notice | null;
  onClose: () => void;
};

export function GroupChatSheet({
  event,
  notice,
  onClose,
}: GroupChatSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareText = useShareText();
  const copyText = useCopyText();
  const text = notice
    ? buildGroupChatText(event, notice, {
        t,
        language,
        linkOrigin: getAppConfig().linkOrigin,
      })
    : '';

  return (
    <Sheet
      isOpen={notice !== null}
      onClose={onClose}
      title={t('settings.groupChat.title')}
    >
      <Text tone="secondary">{t('settings.groupChat.explanation')}</Text>
      <Card tone="teal">
        <Text selectable testID="group-chat-text">
          {text}
        </Text>
      </Card>
      <Stack gap="sm">
        <Button
          icon="share-2"
          label={t('settings.groupChat.share')}
          onPress={() => void shareText(text)}
        />
        <Button
          variant="ghost"
          icon="copy"
          label={t('settings.groupChat.copy')}
          onPress={() => void copyText(text)}
        />
      </Stack>
    </Sheet>
  );
}
