import AsyncStorage from '@react-native-async-storage/async-storage';
import { documentPaths } from '@/domain/documentPaths';
import { computePaymentTotals } from '@/domain/payments/totals';
import { DEVICE_OWNER_ID, openDeviceStorage } from '@/lib/deviceStorage';
import { CACHE_PREFIX } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';
import { createOutbox } from '@/lib/outbox';
import { readWizardDraft } from '@/lib/wizardDraftStorage';
import { eventRecordSchema } from '@/schemas/event';
import { historyEntrySchema } from '@/schemas/history';
import { memberSchema } from '@/schemas/member';
import { noticeSchema } from '@/schemas/notice';
import { partySchema } from '@/schemas/party';
import { placesSchema } from '@/schemas/places';
import { contactRecordSchema, profileSchema } from '@/schemas/profile';
import { sessionUserSchema } from '@/schemas/session';
import deviceRecords from '@/tests/formats/1/device.json';
import documents from '@/tests/formats/1/firestore.json';
import { hostBackend, invokeCallable } from '@/tests/support/hostedBackend';

jest.mock('@/lib/firebase/client', () => ({}));

const listDocuments = (pathPattern) =>
  Object.keys(documents)
    .filter((path) => pathPattern.test(path))
    .map((path) => documents[path]);

const host = hostBackend();
const session = deviceRecords['brindalo/1/device/session'];
const member = listDocuments(/\/members\//).find(
  ({ userId }) => userId === session.id,
);
const { eventId, partyId, userId } = member;

beforeAll(async () => {
  await AsyncStorage.multiSet(
    Object.entries(deviceRecords).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  await Promise.all(
    Object.entries(documents).map(([path, data]) =>
      host.firestore.doc(path).set(data),
    ),
  );
});

afterAll(host.stop);

describe('format 1', () => {
  test.each([
    [/^events\/[^/]+$/, eventRecordSchema],
    [/\/live\/places$/, placesSchema],
    [/\/members\//, memberSchema],
    [/\/parties\//, partySchema],
    [/\/notices\//, noticeSchema],
    [/\/history\//, historyEntrySchema],
    [/^users\/[^/]+$/, profileSchema],
    [/\/contact\//, contactRecordSchema],
  ])('the documents at %s open whole', (pathPattern, schema) => {
    const storedDocuments = listDocuments(pathPattern);
    expect(schema.array().min(1).parse(storedDocuments)).toEqual(
      storedDocuments,
    );
  });

  test.each([
    ['profile', liveSources.profile(userId)],
    ['memberships', liveSources.memberships(userId)],
    ['event', liveSources.event(eventId)],
    ['party', liveSources.ownParty(member)],
    ['places', liveSources.places(eventId)],
    ['notices', liveSources.notices(member)],
  ])('the cached %s opens whole', async (_, { key, cacheSchema }) => {
    const cachedData = await openDeviceStorage(userId).read(
      CACHE_PREFIX + key,
      cacheSchema,
    );
    expect(Object.values(deviceRecords)).toContainEqual(cachedData);
  });

  test('the session opens whole', async () => {
    expect(
      await openDeviceStorage(DEVICE_OWNER_ID).read(
        'session',
        sessionUserSchema,
      ),
    ).toEqual(session);
  });

  test('the draft opens whole', async () => {
    expect(await readWizardDraft()).toMatchObject(
      deviceRecords['brindalo/1/device/draft'],
    );
  });

  test('the queued answer is applied to the stored party, whose payments stay', async () => {
    const outbox = createOutbox({
      storage: openDeviceStorage(userId),
      deviceId: 'new-launch',
      sendItem: (item) =>
        invokeCallable(host.backend, userId, 'submitAnswer', {
          ...item,
          partyId: null,
        }),
    });

    await outbox.flushQueue();

    const { payments } = await host.readDocument(
      documentPaths.party(eventId, partyId),
    );
    expect(computePaymentTotals(payments, 0)).toMatchObject({
      owedCents: 500,
      declaredCents: 7500,
      validatedCents: 1500,
      flaggedCents: 4500,
    });
  });
});
