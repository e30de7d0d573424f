import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/confirm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { EventSize } from '@/domain/event/eventSize';
import { formatEventCode } from '@/domain/invitation/eventCode';
import { useAction } from '@/hooks/useAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EventRecord } from '@/schemas/event';

type EventAccessSectionProps = { event: EventRecord; size: EventSize };

export function EventAccessSection({ event, size }: EventAccessSectionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [newCode, setNewCode] = useState<string | null>(null);
  const eventId = event.id;
  const code = formatEventCode(event.code);
  const replaceAction = useAction(async () => {
    const result = await callFunction('replaceCode', { eventId });
    setNewCode(result.code);
  });
  const openShareScreen = () => navigation.navigate('Share', { eventId });

  async function confirmReplacement() {
    const isConfirmed = await confirm({
      title: t('settings.code.confirmTitle'),
      message: t('settings.code.confirmMessage', {
        code,
        count: size.otherMemberCount,
      }),
      confirmLabel: t('settings.code.title'),
      isDestructive: true,
    });
    if (isConfirmed) await replaceAction.run();
  }

  return (
    <Section title={t('settings.accessTitle')}>
      <ListGroup>
        <ListRow
          icon="shield"
          title={t('settings.administrators.title')}
          subtitle={t('settings.administrators.detail')}
          onPress={() => navigation.navigate('Administrators', { eventId })}
        />
        <ListRow
          icon="refresh-cw"
          tone="yellow"
          title={t('settings.code.title')}
          subtitle={
            replaceAction.isPending
              ? t('settings.code.replacing')
              : t('settings.code.detail', { code })
          }
          isDisabled={replaceAction.isPending}
          onPress={() => void confirmReplacement()}
        />
      </ListGroup>
      <ErrorBanner message={replaceAction.errorMessage} />
      {newCode === event.code && (
        <Banner
          tone="success"
          title={t('settings.code.replaced', { code })}
          message={t('settings.code.replacedMessage')}
          action={{ label: t('settings.code.share'), onPress: openShareScreen }}
        />
      )}
    </Section>
  );
}
