import mapValues from 'lodash/mapValues.js';
import { expect, it } from 'vitest';
import type { Access } from '../http/access.ts';
import { describeApi } from '../testing/describeApi.ts';
import { machineFor } from '../testing/feed.ts';
import { newScene, ROUTES, send } from '../testing/routeExamples.ts';

const IN = 'let in';

const EXPECTED: Record<Access, Record<string, number | typeof IN>> = {
  public: { nobody: IN, customer: IN, otherStaff: IN, ownStaff: IN, admin: IN, machine: IN },
  customer: { nobody: 401, customer: IN, otherStaff: IN, ownStaff: IN, admin: IN, machine: 401 },
  operator: { nobody: 401, customer: 403, otherStaff: IN, ownStaff: IN, admin: IN, machine: 401 },
  storeStaff: { nobody: 401, customer: 403, otherStaff: 403, ownStaff: IN, admin: IN, machine: 401 },
  admin: { nobody: 401, customer: 403, otherStaff: 403, ownStaff: 403, admin: IN, machine: 401 },
  feed: { nobody: 401, customer: 401, otherStaff: 401, ownStaff: 401, admin: 401, machine: IN },
};

describeApi('who may call what', (api) => {
  it('is stated for every route in the OpenAPI document', async () => {
    const { paths } = (await api.anonymous.get('/openapi.json')).body;
    const stated = Object.entries<Record<string, any>>(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, { 'x-access': access }]) => [`${method.toUpperCase()} ${path}`, access]),
    );
    expect(Object.fromEntries(stated)).toEqual(mapValues(ROUTES, ([access]) => access));
  });

  it.each(Object.entries(ROUTES))('holds for %s', async (route, [access, example]) => {
    const scene = await newScene(api);
    const request = await example(scene);
    const callers = {
      nobody: api.anonymous,
      customer: scene.customer,
      otherStaff: await api.staffOf([(await api.addStore()).id], 'other-staff@example.com'),
      ownStaff: await api.staffOf([scene.store.id]),
      admin: api.admin,
      machine: await machineFor(api),
    };

    const statuses: Record<string, number> = {};
    for (const [name, caller] of Object.entries(callers)) statuses[name] = (await send(caller, route, request)).status;

    const isLetIn = (status: number) => status !== 401 && status !== 403 && status < 500;
    expect(mapValues(statuses, (status) => (isLetIn(status) ? IN : status))).toEqual(EXPECTED[access]);
    // Those after the first may find the ticket or voucher used, or not theirs.
    expect(Object.values(statuses).find(isLetIn)).toBeLessThan(300);
  });
});
