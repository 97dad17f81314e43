import { expect, it } from 'vitest';
import { auditLog } from '../db/schema/audit.ts';
import { describeApi } from '../testing/describeApi.ts';
import { newScene, ROUTES, send, type ExampleRequest } from '../testing/routeExamples.ts';
import { outcomeOf } from '../testing/visits.ts';

// The access test holds ROUTES to the server's own list, so no route can stay out of this walk.
const WRITES = Object.entries(ROUTES).filter(([route]) => /^(?!GET)\w+ \/operator\//.test(route));

const ANOTHER_VERSION = 987_654;

function withVersion(route: string, request: ExampleRequest, version: number | undefined): ExampleRequest {
  if (route.startsWith('DELETE')) return { ...request, query: { ...request.query, ...(version && { version }) } };
  return version || request.body ? { ...request, body: { ...(request.body as object), version } } : request;
}

describeApi("an operator's write", (api) => {
  async function reasonForNoVersion(route: string): Promise<string | undefined> {
    const [method, path] = route.split(' ') as [string, string];
    return (await api.anonymous.get('/openapi.json')).body.paths[path][method.toLowerCase()]['x-unversioned'];
  }

  it.for(WRITES)('by %s is refused from another version, or says why it needs none', async ([route, [, example]]) => {
    const request = await example(await newScene(api));
    const records = await api.db.$count(auditLog);
    if (!(await reasonForNoVersion(route))) {
      const stale = await send(api.admin, route, withVersion(route, request, ANOTHER_VERSION));
      expect(outcomeOf(stale), 'call requireVersion, or declare the route unversioned').toMatch(/^409 \w+_changed$/);
      expect(await api.db.$count(auditLog)).toBe(records);
    }

    // A program that knows nothing of versions is served, and so is its repeat after a lost reply.
    const keyed = { ...withVersion(route, request, undefined), headers: { 'idempotency-key': 'key' } };
    const first = await send(api.admin, route, keyed);
    expect(first.status).toBeLessThan(300);
    // A repeated import finds that its rows are stored, and says so.
    if (route.startsWith('POST /operator/imports/')) return;
    const recorded = await api.db.$count(auditLog);
    const repeat = await send(api.admin, route, keyed);
    expect(await api.db.$count(auditLog)).toBe(recorded);
    if (route === 'POST /operator/feed-keys') expect(repeat.body.error.values).toEqual({ id: first.body.id });
    else expect([repeat.status, repeat.body]).toEqual([first.status, first.body]);
  });
});
