import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';
import type { PaymentMethod } from '@/constants/payments';
import { createEmulatorUser, type EmulatorUser } from '@/dev/emulatorClient';
import { fromWallClock, toWallClock } from '@/domain/dates';
import { documentPaths } from '@/domain/documentPaths';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import type { PartyCommand, PaymentReview } from '@/schemas/commands';
import type { EventContent } from '@/schemas/event';
import { memberSchema } from '@/schemas/member';
import { partySchema, type Attending } from '@/schemas/party';

export const SAMPLE_TIME_ZONE = 'Europe/Madrid';

export type SampleContext = {
  firestore: Firestore;
  organizer: EmulatorUser;
  administrator: EmulatorUser;
  guest: EmulatorUser;
};

export type Sample = {
  eventId: string;
  seed: (eventId: string, context: SampleContext) => Promise<void>;
};

type GuestOptions = {
  user?: EmulatorUser;
  attending?: Attending;
  isNickname?: boolean;
  companionNames?: string[];
};

/** Returns the instant at `time` (`HH:mm`) in the samples' time zone, `dayCount` days from today. */
export function getSampleTime(dayCount: number, time: string): number {
  const { date } = toWallClock(
    Date.now() + dayCount * millisecondsInDay,
    SAMPLE_TIME_ZONE,
  );
  return fromWallClock({ date, time }, SAMPLE_TIME_ZONE);
}

/** Publishes a sample through the real callables, and returns the means to add its guests. */
export async function publishSample(
  eventId: string,
  content: EventContent,
  { firestore, organizer }: SampleContext,
) {
  const { code } = await organizer.call('createEvent', {
    eventId,
    content,
    nameChoice: { name: 'Olga Ortiz', isNickname: false },
  });

  async function readParty(partyId: string) {
    return partySchema.parse(
      (await firestore.doc(documentPaths.party(eventId, partyId)).get()).data(),
    );
  }

  async function joinGuest(name: string, options: GuestOptions = {}) {
    const {
      attending = 'yes',
      isNickname = false,
      companionNames = [],
    } = options;
    const user = options.user ?? (await createEmulatorUser());
    await user.call('joinEvent', {
      code,
      nameChoice: { name, isNickname },
      attending,
    });
    const { partyId } = memberSchema.parse(
      (
        await firestore.doc(documentPaths.member(eventId, user.userId)).get()
      ).data(),
    );

    const submitCommand = (command: PartyCommand) =>
      user.call('submitAnswer', {
        eventId,
        partyId: null,
        command,
        stamp: null,
      });
    const listPaymentItems = async () =>
      (await readParty(partyId)).payments.map(toPaymentItem);

    const personIds = [partyId];
    for (const companionName of companionNames) {
      const personId = randomUUID();
      await submitCommand({
        type: 'addCompanion',
        personId,
        name: companionName,
        attending,
      });
      personIds.push(personId);
    }

    return {
      partyId,
      submitCommand,
      chooseOption: (questionId: string, optionId: string) =>
        submitCommand({
          type: 'setAnswer',
          personIds,
          questionId,
          optionIds: [optionId],
        }),
      writeText: (questionId: string, text: string) =>
        submitCommand({ type: 'setText', personId: partyId, questionId, text }),
      declareAll: async (method: PaymentMethod, note: string | null = null) =>
        submitCommand({
          type: 'declarePayments',
          items: await listPaymentItems(),
          method,
          note,
        }),
      async reviewAll(review: PaymentReview) {
        const items = (await listPaymentItems()).map((item) => ({
          ...item,
          partyId,
        }));
        await organizer.call('reviewPayments', { eventId, review, items });
      },
    };
  }

  async function addListedGuests(
    parties: [name: string, ...companionNames: string[]][],
    attending: Attending,
  ) {
    const inputs = parties.map(([name, ...companionNames]) => ({
      partyId: randomUUID(),
      name,
      companionNames,
      unnamedCompanionCount: 0,
    }));
    await organizer.call('addParties', { eventId, attending, parties: inputs });
    return inputs.map(({ partyId }) => partyId);
  }

  /** The organizer answers for a whole party. */
  async function assignOption(
    partyId: string,
    questionId: string,
    optionId: string,
  ) {
    const { persons } = await readParty(partyId);
    const command: PartyCommand = {
      type: 'setAnswer',
      personIds: persons.map(({ id }) => id),
      questionId,
      optionIds: [optionId],
    };
    await organizer.call('submitAnswer', {
      eventId,
      partyId,
      command,
      stamp: null,
    });
  }

  return { code, joinGuest, addListedGuests, assignOption };
}
