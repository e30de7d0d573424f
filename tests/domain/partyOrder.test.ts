import { listPromotionCandidates } from '@/domain/members/promotionCandidates';
import { listActiveParties } from '@/domain/panel/attendees';
import { getPartyName } from '@/domain/party/persons';
import { buildPaymentIndex } from '@/domain/payments/paymentList';
import { buildPayingParty } from '@/tests/support/paymentFixtures';

function buildParty(name, nameMark = 1) {
  return buildPayingParty(name, [{}], {
    id: `${name}-${nameMark}`,
    nameMark,
    hasMember: true,
  });
}

describe.each([
  ['Attendees', listActiveParties],
  [
    'Payments',
    (parties) => buildPaymentIndex(parties, 0).map(({ party }) => party),
  ],
  [
    'Administrators',
    (parties) => listPromotionCandidates(parties, []).map(({ party }) => party),
  ],
])('the %s list', (_listName, listParties) => {
  test('ignores case and accents, and has "ñ" after "n"', () => {
    const parties = ['Zoe', 'Ñico', 'nuria', 'Álex'].map((name) =>
      buildParty(name),
    );

    expect(listParties(parties).map(getPartyName)).toEqual([
      'Álex',
      'nuria',
      'Ñico',
      'Zoe',
    ]);
  });

  test('keeps equal names together, in the numeric order of their marks', () => {
    const parties = [
      buildParty('Ana', 10),
      buildParty('Ana Belén'),
      buildParty('Ana', 2),
      buildParty('Ana'),
    ];

    expect(listParties(parties).map(getPartyName)).toEqual([
      'Ana',
      'Ana · 2',
      'Ana · 10',
      'Ana Belén',
    ]);
  });
});
