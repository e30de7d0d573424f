import type { Firestore } from 'firebase-admin/firestore';
import { documentPaths } from '@/domain/documentPaths';
import { EMPTY_DETAILS } from '@/domain/dressCode/details';
import {
  createEventContent,
  createOption,
  createQuestion,
  EMPTY_ATTENDANCE,
} from '@/domain/event/defaults';
import { serverPaths } from '@/functions/store/serverDocuments';
import {
  getSampleTime,
  publishSample,
  SAMPLE_TIME_ZONE,
  type Sample,
} from './sampleEvent';

const WEDDING_CODE = 'K7M3Q9TXA';

function buildContent() {
  return createEventContent({
    templateKey: 'wedding',
    title: 'Elena & Marco’s wedding',
    startsAt: getSampleTime(85, '18:00'),
    endsAt: getSampleTime(86, '03:00'),
    timeZone: SAMPLE_TIME_ZONE,
    venueName: 'Finca Los Olivos',
    address: 'Camino de la Vega 4, Aranjuez',
    dressCode: 'Come ready to dance until late.',
    dressCodeDetails: {
      ...EMPTY_DETAILS,
      formality: 'cocktail',
      wear: {
        swatches: ['burgundy', 'navy', 'emerald'],
        isRequired: false,
        reason: null,
      },
      avoid: {
        swatches: ['white', 'ivory'],
        isRequired: true,
        reason: 'Reserved for the couple',
      },
      hints: ['grass'],
    },
    hostNote: 'We can’t wait to celebrate with you.',
    schedule: [
      {
        id: 'ceremony',
        time: '18:00',
        label: 'Ceremony',
        location: 'Olive grove',
      },
      { id: 'dinner', time: '21:00', label: 'Dinner', location: 'Courtyard' },
      { id: 'dance', time: '23:30', label: 'First dance', location: null },
    ],
    attendance: {
      ...EMPTY_ATTENDANCE,
      capacity: 150,
      deadline: getSampleTime(60, '23:59'),
    },
    questions: [
      createQuestion({
        id: 'menu',
        prompt: 'Menu',
        required: true,
        options: ['Meat', 'Fish', 'Vegetarian'].map((label) =>
          createOption({ id: label.toLowerCase(), label }),
        ),
      }),
      createQuestion({
        id: 'bus',
        prompt: 'Bus from Madrid',
        options: [
          createOption({
            id: 'return',
            label: 'There and back',
            capacity: 55,
            priceCents: 1200,
          }),
        ],
      }),
      createQuestion({
        id: 'allergies',
        prompt: 'Allergies or dietary needs',
        kind: 'text',
      }),
      createQuestion({
        id: 'table',
        prompt: 'Table',
        isAdminOnly: true,
        options: [1, 2, 3, 4].map((number) =>
          createOption({
            id: `table-${number}`,
            label: `Table ${number}`,
            capacity: 12,
          }),
        ),
      }),
    ],
  });
}

/** No callable lets a client choose a code, so the sample's is written directly. */
async function overrideCode(
  firestore: Firestore,
  eventId: string,
  generatedCode: string,
): Promise<void> {
  await firestore
    .batch()
    .delete(firestore.doc(serverPaths.code(generatedCode)))
    .set(firestore.doc(serverPaths.code(WEDDING_CODE)), { eventId })
    .update(firestore.doc(documentPaths.event(eventId)), { code: WEDDING_CODE })
    .commit();
}

export const wedding: Sample = {
  eventId: '00000000-0000-4000-8000-000000000002',
  async seed(eventId, context) {
    const { code, joinGuest, addListedGuests, assignOption } =
      await publishSample(eventId, buildContent(), context);

    const guest = await joinGuest('Pepe García', {
      user: context.guest,
      companionNames: ['Ana'],
    });
    await guest.chooseOption('menu', 'fish');
    await guest.chooseOption('bus', 'return');
    await guest.writeText('allergies', 'Shellfish');
    await assignOption(guest.partyId, 'table', 'table-2');

    const familyPartyIds = await addListedGuests(
      [
        ['Pilar Herrero', 'Antonio', 'Lola', 'Mateo'],
        ['Giulia Bianchi', 'Luca', 'Sara', 'Pietro'],
        ['Rosario Herrero', 'Julián', 'Vega', 'Leo'],
      ],
      'yes',
    );
    for (const partyId of familyPartyIds) {
      await assignOption(partyId, 'menu', 'meat');
      await assignOption(partyId, 'table', 'table-1');
    }
    await addListedGuests(
      [['Daniel Marín', 'Eva'], ['Francesca Conti']],
      'yes',
    );
    await addListedGuests(
      [['Sergio Lozano'], ['Amelia Clarke', 'Noah']],
      'unknown',
    );
    await overrideCode(context.firestore, eventId, code);
  },
};
