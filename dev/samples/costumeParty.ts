import { EMPTY_DETAILS } from '@/domain/dressCode/details';
import {
  createEventContent,
  createOption,
  createQuestion,
} from '@/domain/event/defaults';
import {
  getSampleTime,
  publishSample,
  SAMPLE_TIME_ZONE,
  type Sample,
} from './sampleEvent';

function buildContent() {
  return createEventContent({
    templateKey: 'costumeParty',
    title: 'Heroes and villains night',
    startsAt: getSampleTime(30, '22:00'),
    timeZone: SAMPLE_TIME_ZONE,
    venueName: 'La Nave',
    address: 'Calle de Embajadores 53, Madrid',
    dressCodeDetails: {
      ...EMPTY_DETAILS,
      theme: { kind: 'costume', subject: 'Heroes and villains' },
    },
    questions: [
      createQuestion({
        id: 'team',
        prompt: 'Pick your team colour',
        required: true,
        options: [
          createOption({ id: 'red', label: 'Red', swatch: 'red', capacity: 3 }),
          createOption({
            id: 'blue',
            label: 'Blue',
            swatch: 'blue',
            capacity: 3,
          }),
          createOption({
            id: 'green',
            label: 'Green',
            swatch: 'green',
            capacity: 3,
          }),
        ],
      }),
    ],
  });
}

/** Has nicknames, a full option and a waiting list. */
export const costumeParty: Sample = {
  eventId: '00000000-0000-4000-8000-000000000003',
  async seed(eventId, context) {
    const { joinGuest } = await publishSample(eventId, buildContent(), context);
    await joinGuest('Pepón', { user: context.guest, isNickname: true });
    const redTeam = await joinGuest('Lu', {
      isNickname: true,
      companionNames: ['Dani', 'Bea'],
    });
    await redTeam.chooseOption('team', 'red');
    const waiting = await joinGuest('Kike', { isNickname: true });
    await waiting.chooseOption('team', 'blue');
    await waiting.submitCommand({
      type: 'setWaiting',
      personId: waiting.partyId,
      optionId: 'red',
      isWaiting: true,
    });
  },
};
