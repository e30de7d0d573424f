import './randomValues';
import type { TFunction } from 'i18next';
import { buildCalendarFile } from '@/domain/event/calendarFile';
import type { EventRecord } from '@/schemas/event';
import { getAppConfig } from './firebase/client';
import { shareFile } from './sharing';

export async function shareCalendarFile(
  event: EventRecord,
  t: TFunction,
): Promise<void> {
  await shareFile({
    fileName: `${event.title}.ics`,
    mimeType: 'text/calendar',
    content: buildCalendarFile(event, getAppConfig().linkOrigin, t),
  });
}
