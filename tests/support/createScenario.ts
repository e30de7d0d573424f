import { randomUUID } from 'node:crypto';
import { documentPaths } from '@/domain/documentPaths';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { buildContent } from './eventContent';

/** Returns the steps that set up an event through the callables, wherever those are hosted. */
export function createScenario({ createUser, readDocument }) {
  /** Returns `user` with shortcuts to their party. A guest's person id is their party id. */
  async function describeMember(user, eventId) {
    const { partyId } = await readDocument(
      documentPaths.member(eventId, user.userId),
    );
    const submit = (command) =>
      user.call('submitAnswer', {
        eventId,
        partyId: null,
        command,
        stamp: null,
      });
    const readParty = () => readDocument(documentPaths.party(eventId, partyId));
    const listPaymentItems = async () =>
      (await readParty()).payments.map((payment) => ({
        ...toPaymentItem(payment),
        partyId,
      }));
    return {
      ...user,
      partyId,
      submit,
      readParty,
      listPaymentItems,
      chooseOptions: (questionId, ...optionIds) =>
        submit({
          type: 'setAnswer',
          personIds: [partyId],
          questionId,
          optionIds,
        }),
      declareAll: async () =>
        submit({
          type: 'declarePayments',
          items: await listPaymentItems(),
          method: 'card',
          note: null,
        }),
    };
  }

  return {
    async publishEvent(
      fields = {},
      { user = undefined, name = 'Olga Ortiz' } = {},
    ) {
      const organizer = user ?? (await createUser('linked'));
      const content = buildContent(fields);
      const nameChoice = { name, isNickname: false };
      const { eventId, code } = await organizer.call('createEvent', {
        eventId: randomUUID(),
        content,
        nameChoice,
      });
      return {
        eventId,
        code,
        content,
        organizer: await describeMember(organizer, eventId),
        /** Saves `changedFields` over the stored event, as the organizer. */
        async updateContent(changedFields) {
          const previous = await readDocument(documentPaths.event(eventId));
          return organizer.call('updateEvent', {
            eventId,
            previous,
            next: { ...previous, ...changedFields },
          });
        },
      };
    },

    /** Joins as a new anonymous user unless `user` is given. */
    async joinGuest(
      event,
      name,
      { user = undefined, attending = 'yes', isNickname = false } = {},
    ) {
      const guest = user ?? (await createUser('anonymous'));
      await guest.call('joinEvent', {
        code: event.code,
        nameChoice: { name, isNickname },
        attending,
      });
      return describeMember(guest, event.eventId);
    },
  };
}
