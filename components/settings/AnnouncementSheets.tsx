import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MessageSheet,
  type Consequence,
} from '@/components/settings/MessageSheet';
import type { EventSize } from '@/domain/event/eventSize';
import { useEventFormat } from '@/hooks/useEventFormat';
import { createId } from '@/lib/createId';
import { callFunction } from '@/lib/firebase/callFunction';
import { messageSchema, optionalMessageSchema } from '@/schemas/callables';
import type { EventRecord } from '@/schemas/event';
import type { Notice } from '@/schemas/notice';

export type Announcement = 'update' | 'cancel' | 'reactivate';

type AnnouncementSheetsProps = {
  event: EventRecord;
  size: EventSize;
  openAnnouncement: Announcement | null;
  onClose: () => void;
  onNotice: (notice: Notice | null) => void;
};

/** The forms that notify every member: an update, a cancellation and a reactivation. */
export function AnnouncementSheets({
  event,
  size,
  openAnnouncement,
  onClose,
  onNotice,
}: AnnouncementSheetsProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(event);
  const unconfirmedUpdate = useRef<{ noticeId: string; body: string }>(null);
  const eventId = event.id;
  const notification: Consequence = {
    icon: 'bell',
    text: t('settings.update.recipients', { count: size.otherMemberCount }),
  };
  const cancellationConsequences: Consequence[] = [
    notification,
    { icon: 'lock', text: t('settings.cancel.effect') },
  ];
  if (size.paidCents > 0) {
    cancellationConsequences.push({
      icon: 'credit-card',
      text: t('settings.cancel.paid', { amount: formatCents(size.paidCents) }),
    });
  }

  async function sendUpdate(body: string) {
    // A retry of the same text reuses its id, so a lost reply never sends it twice.
    if (unconfirmedUpdate.current?.body !== body)
      unconfirmedUpdate.current = { noticeId: createId(), body };
    const { notice } = await callFunction('sendUpdate', {
      eventId,
      ...unconfirmedUpdate.current,
    });
    unconfirmedUpdate.current = null;
    onNotice(notice);
  }

  async function setStatus(
    status: EventRecord['status'],
    message: string | null,
  ) {
    const { notice } = await callFunction('setEventStatus', {
      eventId,
      status,
      message,
    });
    onNotice(notice);
  }

  return (
    <>
      <MessageSheet
        isOpen={openAnnouncement === 'update'}
        onClose={onClose}
        title={t('settings.update.title')}
        consequences={[notification]}
        fieldLabel={t('settings.update.message')}
        placeholder={t('settings.update.placeholder')}
        schema={messageSchema}
        submitLabel={t('settings.update.submit')}
        onSubmit={sendUpdate}
      />
      <MessageSheet
        isOpen={openAnnouncement === 'cancel'}
        onClose={onClose}
        title={t('settings.cancel.title')}
        consequences={cancellationConsequences}
        fieldLabel={t('settings.cancel.message')}
        placeholder={t('settings.cancel.placeholder')}
        schema={optionalMessageSchema}
        submitLabel={t('settings.cancel.title')}
        isDestructive
        onSubmit={(message) => setStatus('cancelled', message)}
      />
      <MessageSheet
        isOpen={openAnnouncement === 'reactivate'}
        onClose={onClose}
        title={t('settings.reactivate.title')}
        consequences={[
          notification,
          { icon: 'unlock', text: t('settings.reactivate.effect') },
        ]}
        fieldLabel={t('settings.cancel.message')}
        placeholder={t('settings.reactivate.placeholder')}
        schema={optionalMessageSchema}
        submitLabel={t('settings.reactivate.title')}
        onSubmit={(message) => setStatus('active', message)}
      />
    </>
  );
}
