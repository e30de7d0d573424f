import {
  listConflictFields,
  resolveConflicts,
} from '@/domain/event/editConflicts';
import { buildContent } from '@/tests/support/eventContent';

const previous = buildContent();
const conflict = {
  previous,
  current: {
    ...previous,
    address: 'Their street',
    dressCode: 'Their dress code',
  },
  next: { ...previous, venueName: 'My venue', title: 'My title' },
};
const INDEPENDENT_EDITS = { title: 'My title', dressCode: 'Their dress code' };

test('only a part that both administrators changed is a conflict', () => {
  expect(listConflictFields(conflict)).toEqual(['venueName']);
});

test.each([
  ['mine', { venueName: 'My venue', address: null }],
  ['theirs', { venueName: null, address: 'Their street' }],
])(
  'the resolution %p decides the conflicting part and keeps the other edits',
  (resolution, expectedVenue) => {
    expect(resolveConflicts(conflict, resolution)).toMatchObject({
      ...INDEPENDENT_EDITS,
      ...expectedVenue,
    });
  },
);
