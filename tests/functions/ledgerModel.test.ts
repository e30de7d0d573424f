import fc from 'fast-check';
import { hostBackend } from '@/tests/support/hostedBackend';
import {
  createHistoryArbitrary,
  playHistory,
} from '@/tests/support/model/playHistory';

const host = hostBackend();
afterAll(host.stop);

test.each(fc.sample(createHistoryArbitrary(50), { seed: 2027, numRuns: 3 }))(
  'random history %# keeps every invariant through the real handlers',
  async (history) => {
    expect(await playHistory(host, history)).not.toEqual([]);
  },
);
