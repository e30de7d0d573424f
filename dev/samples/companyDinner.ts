import { EMPTY_DETAILS } from '@/domain/dressCode/details';
import {
  createEventContent,
  createOption,
  createQuestion,
  EMPTY_ATTENDANCE,
} from '@/domain/event/defaults';
import {
  getSampleTime,
  publishSample,
  SAMPLE_TIME_ZONE,
  type Sample,
} from './sampleEvent';

const VALIDATE_ALL = { type: 'validate', receivedCents: null } as const;

function buildContent() {
  return createEventContent({
    templateKey: 'companyDinner',
    title: 'Northwind annual dinner',
    startsAt: getSampleTime(12, '21:00'),
    timeZone: SAMPLE_TIME_ZONE,
    venueName: 'Casa Almendro',
    address: 'Calle del Almendro 13, Madrid',
    menuType: 'dishes',
    dishes: [
      {
        id: 'starters',
        name: 'Starters to share',
        description: 'Croquettes, ham and roasted peppers',
      },
      { id: 'main', name: 'Your main course', description: null },
      { id: 'dessert', name: 'Baked cheesecake', description: 'With coffee' },
    ],
    dressCodeDetails: { ...EMPTY_DETAILS, formality: 'smartCasual' },
    hostNote: 'Drinks at the bar from 20:30. Partners are welcome!',
    attendance: {
      ...EMPTY_ATTENDANCE,
      priceCents: 4500,
      capacity: 60,
      payDeadline: getSampleTime(5, '23:59'),
    },
    questions: [
      createQuestion({
        id: 'main',
        prompt: 'Main course',
        required: true,
        deadline: getSampleTime(7, '23:59'),
        options: [
          createOption({
            id: 'sirloin',
            label: 'Sirloin steak',
            priceCents: 600,
          }),
          createOption({ id: 'hake', label: 'Grilled hake' }),
          createOption({ id: 'risotto', label: 'Mushroom risotto' }),
        ],
      }),
      createQuestion({
        id: 'bus',
        prompt: 'Bus back to the office',
        options: [
          createOption({ id: 'midnight', label: 'At 00:30', capacity: 12 }),
        ],
      }),
      createQuestion({
        id: 'allergies',
        prompt: 'Allergies or dietary needs',
        kind: 'text',
      }),
    ],
    paymentInstructions: [
      {
        method: 'bizum',
        collector: 'Olga',
        destination: '600 000 000',
        note: null,
      },
      {
        method: 'transfer',
        collector: 'Social committee',
        destination: 'ES9121000418450200051332',
        note: null,
      },
      {
        method: 'cash',
        collector: 'Reception',
        destination: null,
        note: 'Mornings only',
      },
    ],
  });
}

/** About 40 people, with a payment in every state. */
export const companyDinner: Sample = {
  eventId: '00000000-0000-4000-8000-000000000001',
  async seed(eventId, context) {
    const { joinGuest, addListedGuests, assignOption } = await publishSample(
      eventId,
      buildContent(),
      context,
    );

    const administrator = await joinGuest('Adrián Molina', {
      user: context.administrator,
    });
    await context.organizer.call('setRole', {
      eventId,
      partyId: administrator.partyId,
      role: 'admin',
    });
    const guest = await joinGuest('Pepe García', {
      user: context.guest,
      companionNames: ['Ana'],
    });
    await guest.submitCommand({
      type: 'setAnswer',
      personIds: [guest.partyId],
      questionId: 'main',
      optionIds: ['sirloin'],
    });

    for (const name of [
      'Marta Vidal',
      'Chen Wei',
      'Íñigo Etxeberria',
      'Fatima Zahra',
    ]) {
      const validated = await joinGuest(name);
      await validated.chooseOption('main', 'hake');
      await validated.chooseOption('bus', 'midnight');
      await validated.declareAll('bizum');
      await validated.reviewAll(VALIDATE_ALL);
    }
    for (const name of ['Lucía Romero', 'Tom Becker']) {
      const declared = await joinGuest(name, { companionNames: ['Alex'] });
      await declared.chooseOption('main', 'risotto');
      await declared.writeText('allergies', 'No gluten');
      await declared.declareAll('transfer', 'Sent on Monday');
    }

    const rejected = await joinGuest('Nacho', { isNickname: true });
    await rejected.declareAll('transfer');
    await rejected.reviewAll({
      type: 'reject',
      reason: 'It is not on the statement yet',
    });
    const waived = await joinGuest('Carmen Ruiz');
    await waived.reviewAll({ type: 'waive' });
    const dropOut = await joinGuest('Diego Santos');
    await dropOut.reviewAll({
      type: 'record',
      method: 'cash',
      receivedCents: null,
    });
    await dropOut.submitCommand({
      type: 'setAttendance',
      personIds: [dropOut.partyId],
      attending: 'no',
    });
    await joinGuest('Sofía Navarro', { attending: 'unknown' });

    const listedPartyIds = await addListedGuests(
      [
        ['Raúl Ortega', 'Elena'],
        ['Nuria Castro', 'Pablo'],
        ['Javier Gil', 'Rosa'],
        ['Paula Serrano', 'Marcos'],
        ['Andrés Blanco', 'Teresa'],
        ['Irene Ramos', 'Hugo'],
        ['Óscar Delgado', 'Clara'],
        ['Beatriz Núñez', 'Víctor'],
        ['Samuel Okafor', 'Grace'],
        ['Alicia Prieto'],
        ['Manuel Cano'],
        ['Yolanda Soto'],
        ['Kenji Sato'],
        ['Emma Dubois'],
        ['Rubén Pastor'],
      ],
      'yes',
    );
    for (const [index, partyId] of listedPartyIds.slice(0, 10).entries()) {
      await assignOption(partyId, 'main', index % 2 === 0 ? 'sirloin' : 'hake');
    }
    await context.organizer.call('sendUpdate', {
      eventId,
      noticeId: 'welcome',
      body: 'We have the upstairs room to ourselves.',
    });
  },
};
