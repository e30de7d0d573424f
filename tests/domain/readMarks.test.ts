import { advanceReadMarks, isNoticeUnread } from '@/domain/notices/readMarks';

const MEMBER = { eventId: 'dinner', partyId: 'marta', joinedAt: 100 };
const NOTICE = { eventId: 'dinner', authorId: 'olga', sentAt: 200 };

test('a Notice sent after joining is unread', () => {
  expect(isNoticeUnread(NOTICE, MEMBER, { wedding: 900 })).toBe(true);
});

test('a Notice sent before joining is read', () => {
  expect(isNoticeUnread({ ...NOTICE, sentAt: 50 }, MEMBER, {})).toBe(false);
});

test('the member’s own Notice is never unread', () => {
  expect(isNoticeUnread({ ...NOTICE, authorId: 'marta' }, MEMBER, {})).toBe(
    false,
  );
});

test('advancing the marks makes a Notice read', () => {
  expect(isNoticeUnread(NOTICE, MEMBER, advanceReadMarks({}, [NOTICE]))).toBe(
    false,
  );
});

test('an older Notice does not lower a mark', () => {
  expect(advanceReadMarks({ dinner: 300 }, [NOTICE])).toEqual({ dinner: 300 });
});
