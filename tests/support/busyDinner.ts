import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { buildQuestion, DAY_MS } from './eventContent';
import {
  addListedParties,
  answerForParty,
  listPaymentItems,
  recordCash,
  storeContact,
  submitAsOrganizer,
} from './panelScenario';
import { joinGuest, publishEvent } from './scenario';

const GOING_PARTIES = [
  'Álvaro Núñez, Inés',
  'Beatriz Soler, Marcos, Vega',
  'Carlos Iglesias, Noa',
  'Diego Ferrer, Paula, Teo',
  'Elena Vidal, Hugo',
  'Fátima El Amrani, Samir',
  'Gonzalo Prieto, Clara',
  'Irene Castaño, Bruno',
  'Javier Roca',
  'Ana García, Pepe',
  'María de los Ángeles Fernández de Córdoba, Ramón',
  'Núria Puig, Oriol',
  'Raúl Méndez, Sara',
  'Sofía Lindqvist',
  'Tomás Herrera, Julia',
  'Wei Chen',
];

/** A dinner of about 40 that gives the organizer every kind of task. */
export async function publishBusyDinner() {
  const now = Date.now();
  const tables = [1, 2, 3, 4].map((number) => [
    `table-${number}`,
    { label: `Table ${number}`, capacity: 10 },
  ]);
  const event = await publishEvent({
    templateKey: 'companyDinner',
    title: 'Studio winter dinner',
    venueName: 'La Terraza del Prado',
    attendance: {
      ...EMPTY_ATTENDANCE,
      capacity: 45,
      priceCents: 4500,
      payDeadline: now + 20 * DAY_MS,
      depositCents: 1500,
      depositDeadline: now - DAY_MS,
    },
    questions: [
      buildQuestion(
        'main',
        {
          meat: { label: 'Sirloin' },
          fish: { label: 'Hake in green sauce' },
          rice: { label: 'Lobster rice', capacity: 4 },
        },
        { prompt: 'Main course', required: true, deadline: now + 4 * DAY_MS },
      ),
      buildQuestion(
        'allergies',
        {},
        { prompt: 'Any allergies or intolerances?', kind: 'text' },
      ),
      buildQuestion('table', Object.fromEntries(tables), {
        prompt: 'Table',
        isAdminOnly: true,
      }),
    ],
  });
  const { eventId, organizer } = event;
  const parties = await addListedParties(
    event,
    GOING_PARTIES.map((names) => names.split(', ')),
  );
  await addListedParties(
    event,
    [['Blanca Otero'], ['Kike Sanz', 'Mar'], ['Yago Pardo']],
    'unknown',
  );
  const ana = await joinGuest(event, 'Ana G.');
  const chema = await joinGuest(event, 'Chema', { isNickname: true });
  await joinGuest(event, 'Dani Pons', { attending: 'no' });
  await chema.call('updateProfile', {
    fullName: 'José María Ruiz',
    nickname: 'Chema',
    showNickname: true,
  });
  await chema.call('setAppearance', {
    eventId,
    appearance: { showNickname: null, nickname: null, shareFullName: true },
  });
  await organizer.call('setRole', {
    eventId,
    partyId: chema.partyId,
    role: 'admin',
  });

  for (const [index, optionId] of [
    'meat',
    'meat',
    'fish',
    'meat',
    'fish',
    'rice',
    'rice',
    'fish',
    'fish',
  ].entries())
    await answerForParty(event, parties[index], 'main', optionId);
  for (const [index, party] of parties.slice(0, 6).entries())
    await answerForParty(
      event,
      party,
      'table',
      index < 4 ? 'table-1' : 'table-2',
    );
  await submitAsOrganizer(event, parties[8], {
    type: 'setWaiting',
    personId: parties[8].id,
    optionId: 'rice',
    isWaiting: true,
  });
  for (const [index, text] of [
    'Nuts, and shellfish',
    'Vega is coeliac',
  ].entries())
    await submitAsOrganizer(event, parties[index], {
      type: 'setText',
      personId: parties[index].id,
      questionId: 'allergies',
      text,
    });

  const deposits = parties.slice(9, 14).flatMap((party) =>
    listPaymentItems({
      ...party,
      payments: party.payments.filter(({ part }) => part === 'deposit'),
    }),
  );
  await recordCash(event, [
    ...[...parties.slice(0, 8), parties[15]].flatMap(listPaymentItems),
    ...deposits,
  ]);
  await organizer.call('removeParty', { eventId, partyId: parties[15].id });
  for (const guest of [ana, chema])
    await guest.submit({
      type: 'declarePayments',
      items: listPaymentItems(await guest.readParty()).slice(0, 1),
      method: 'bizum',
      note: null,
    });
  await storeContact(ana, 'phone', '+34612345678', true);
  await storeContact(ana, 'email', 'ana.garcia@example.com', true);
  await storeContact(
    chema,
    'email',
    'josemaria.ruiz@estudio.example.com',
    true,
  );
  return event;
}
