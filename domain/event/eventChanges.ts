import { dequal } from 'dequal';
import { dressCodeFieldsSchema } from '@/schemas/dressCode';
import {
  eventTimeSchema,
  venueSchema,
  type EventContent,
  type Menu,
} from '@/schemas/event';
import type { EventChange, MenuOutline } from '@/schemas/notice';
import { isSameDressCode } from '@/domain/dressCode/summary';

function toMenuOutline({ menuType, dishes }: Menu): MenuOutline {
  return {
    menuType,
    dishNames: menuType === 'dishes' ? dishes.map(({ name }) => name) : [],
  };
}

/** The part of a menu that guests see; the order of dishes does not count. */
function getVisibleMenu({ menuType, dishes, menuPdfKey, menuUrl }: Menu) {
  const dishTexts = dishes
    .map(({ name, description }) => JSON.stringify([name, description]))
    .sort();
  return {
    none: null,
    dishes: dishTexts.length > 0 ? dishTexts : null,
    pdf: menuPdfKey,
    link: menuUrl,
  }[menuType];
}

/** Returns the changes that members are notified of. */
export function listEventChanges(
  before: EventContent,
  after: EventContent,
): EventChange[] {
  const pickBeforeAndAfter = <Value>(
    pick: (content: EventContent) => Value,
  ) => ({
    before: pick(before),
    after: pick(after),
  });
  const time = pickBeforeAndAfter((content) => eventTimeSchema.parse(content));
  const venue = pickBeforeAndAfter((content) => venueSchema.parse(content));

  const changes: EventChange[] = [];
  if (!dequal(time.before, time.after))
    changes.push({ topic: 'time', ...time });
  if (!dequal(venue.before, venue.after))
    changes.push({ topic: 'venue', ...venue });
  if (!dequal(getVisibleMenu(before), getVisibleMenu(after)))
    changes.push({ topic: 'menu', ...pickBeforeAndAfter(toMenuOutline) });
  if (!isSameDressCode(before, after)) {
    changes.push({
      topic: 'dressCode',
      ...pickBeforeAndAfter((content) => dressCodeFieldsSchema.parse(content)),
    });
  }
  if (!dequal(before.paymentInstructions, after.paymentInstructions))
    changes.push({ topic: 'paymentInstructions' });
  if (before.fullNameRequest === null && after.fullNameRequest !== null) {
    changes.push({ topic: 'fullNameRequest', reason: after.fullNameRequest });
  }
  return changes;
}
