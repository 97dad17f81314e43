import once from 'lodash/once.js';
import { expect, it } from 'vitest';
import { describeApi } from '../testing/describeApi.ts';
import { FAULTS } from './machineFaults.ts';
import { Machines } from './machines.ts';
import { SAMPLE_STORES } from './sample/stores.ts';

describeApi("a demo's machine that is mended in the middle of a report", (api) => {
  it('still sends what its fault had dropped', async () => {
    const sample = SAMPLE_STORES.find(({ desk }) => desk === 'machine')!;
    const store = await api.addStore({ code: sample.code, openHours: sample.openHours });
    const chain = { stores: [{ ...sample, id: store.id }], holidays: new Set<string>() };
    const problem = async () => (await api.admin.get(`/operator/stores/${store.id}/live`)).body.feed.problem;
    const mend = once(() => machines.mend(store));
    const machines = new Machines(api.db, api.clock, (request) => {
      if (request.url === '/feed/events') mend();
      return api.app.inject(request);
    });

    machines.spoil(store, FAULTS.no_starts([]));
    await machines.play(chain);
    expect(await problem()).toBe('no_starts');
    await machines.play(chain);
    expect(await problem()).toBeNull();
  });
});
