import { computeEventSize } from '@/domain/event/eventSize';
import { listPromotionCandidates } from '@/domain/members/promotionCandidates';
import { buildGroupChatText } from '@/domain/notices/groupChatText';
import { createParty, createPerson } from '@/domain/party/persons';
import { createTranslator } from '@/locales';

function buildParty(name, fields = {}) {
  return {
    ...createParty({ id: name, name, reference: name, createdAt: 0 }),
    hasMember: true,
    ...fields,
  };
}

const PARTIES = [
  buildParty('Olga'),
  buildParty('Zoe', {
    persons: [
      createPerson('Zoe', 'Zoe', 'yes'),
      createPerson('Pepe', 'Pepe', 'no'),
    ],
  }),
  buildParty('Álvaro'),
  buildParty('Unclaimed', { hasMember: false }),
  buildParty('Former', { status: 'left' }),
];

test('the person count includes companions and excludes parties that left', () => {
  expect(computeEventSize(PARTIES, 'Olga', 0).personCount).toBe(5);
});

test('the recipient count excludes the sender and unclaimed parties', () => {
  expect(computeEventSize(PARTIES, 'Olga', 0).otherMemberCount).toBe(2);
});

test('only joined guests without a role can be promoted', () => {
  const candidates = listPromotionCandidates(PARTIES, [{ partyId: 'Olga' }]);
  expect(candidates.map(({ name }) => name)).toEqual(['Álvaro', 'Zoe']);
});

test('the group chat text has the change and the link, and no author', () => {
  const event = {
    emoji: '🎂',
    title: 'Birthday',
    code: 'K7M3Q9TXA',
    currency: 'EUR',
    hostName: 'Olga',
  };
  const text = buildGroupChatText(
    event,
    { kind: 'cancelled', body: 'Lo sentimos' },
    {
      t: createTranslator('es'),
      language: 'es',
      linkOrigin: 'https://brindalo.example',
    },
  );
  expect(text.split('\n')).toEqual([
    '🎂 Birthday',
    createTranslator('es')('noticeText.titles.cancelled'),
    'Lo sentimos',
    '',
    'Todos los detalles: https://brindalo.example/e/K7M3Q9TXA',
  ]);
});
