import { documentPaths } from '@/domain/documentPaths';
import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { buildQuestion } from './eventContent';

const FULL_NAME = 'Wilhelmina Featherstonehaugh';
export const NICKNAME = 'Mina';
const CONTACTS = { phone: '+34611223344', email: 'wf1984@example.com' };

/** A distinctive part of each value, so that a reformatted copy is found too. */
export const SECRETS = ['featherstonehaugh', '611223344', 'wf1984'];

export function findSecrets(value) {
  const text = JSON.stringify(value).toLowerCase().replace(/\s/g, '');
  return SECRETS.filter((secret) => text.includes(secret));
}

/** A guest shows their full name, phone and email, and acts everywhere. A feature that stores a name joins here. */
export async function playLeakScenario({ publishEvent, joinGuest, firestore }) {
  const event = await publishEvent({
    attendance: { ...EMPTY_ATTENDANCE, priceCents: 4500 },
    fullNameRequest: 'For the door',
    questions: [
      buildQuestion('main', { meat: {}, lobster: { capacity: 1 } }),
      buildQuestion('allergies', {}, { kind: 'text' }),
      buildQuestion('table', { first: {} }, { isAdminOnly: true }),
    ],
  });
  const { eventId, organizer, content } = event;
  const otherGuest = await joinGuest(event, 'Pepe');
  const subject = await joinGuest(event, FULL_NAME);
  const personId = subject.partyId;
  const reviewAll = async (reviewer, member, review) =>
    reviewer.call('reviewPayments', {
      eventId,
      review,
      items: await member.listPaymentItems(),
    });

  async function setSharing(isShared) {
    await subject.call('updateProfile', {
      fullName: FULL_NAME,
      nickname: NICKNAME,
      showNickname: !isShared,
    });
    await subject.call('setAppearance', {
      eventId,
      appearance: {
        showNickname: null,
        nickname: null,
        shareFullName: isShared,
      },
    });
    for (const [kind, value] of Object.entries(CONTACTS)) {
      await firestore
        .doc(documentPaths.contact(subject.userId, kind))
        .update({ value, isShared });
    }
  }

  await setSharing(true);
  await subject.submit({
    type: 'addCompanion',
    personId: 'ana',
    name: 'Ana',
    attending: 'yes',
  });
  await subject.submit({
    type: 'setText',
    personId,
    questionId: 'allergies',
    text: 'Nuts',
  });
  await organizer.chooseOptions('main', 'lobster');
  await subject.submit({
    type: 'setWaiting',
    personId,
    optionId: 'lobster',
    isWaiting: true,
  });
  await organizer.chooseOptions('main', 'meat');
  await subject.declareAll();
  await reviewAll(organizer, subject, {
    type: 'reject',
    reason: 'Not received',
  });
  const { token } = await organizer.call('createPersonalLink', {
    eventId,
    partyId: subject.partyId,
  });
  await organizer.call('setRole', {
    eventId,
    partyId: subject.partyId,
    role: 'admin',
  });
  await subject.call('sendUpdate', {
    eventId,
    noticeId: 'update',
    body: 'Bring a coat',
  });
  await subject.call('updateEvent', {
    eventId,
    previous: content,
    next: { ...content, venueName: 'La Nave' },
  });
  await subject.call('sendReminder', { eventId, topic: 'payment' });
  await otherGuest.declareAll();
  await reviewAll(subject, otherGuest, {
    type: 'validate',
    receivedCents: null,
  });

  // An event that the subject left keeps their party, and so a copy of their name.
  const leftEvent = await publishEvent({}, { user: organizer });
  await joinGuest(leftEvent, FULL_NAME, { user: subject });
  await subject.call('leaveEvent', { eventId: leftEvent.eventId });

  return {
    event,
    subject,
    otherGuest,
    token,
    hideSecrets: () => setSharing(false),
  };
}
