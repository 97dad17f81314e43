import { UnsecuredJWT } from 'jose';
import { once } from 'node:events';
import { Agent, request as httpRequest } from 'node:http';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { BUILT_SERVER, runCommand } from '../../test/demo/index.ts';
import { KeyServer } from '../testing/keyServer.ts';
import { createDatabase } from '../testing/postgresCluster.ts';
import { productionEnvironment } from '../testing/production.ts';
import { startReportCollector, startServer } from '../testing/serverProcess.ts';

async function finish(args: string[], env?: Record<string, string | undefined>) {
  const command = runCommand(args, { env, script: BUILT_SERVER });
  return { status: await command.ended, output: command.output() };
}

describe('the command line', () => {
  it('explains itself', async () => {
    const { status, output } = await finish(['--help']);
    expect(status).toBe(0);
    expect(output).toMatch(/demo .*serve .*--port .*DATABASE_URL .*required/s);
  });

  it.each([
    [['launch'], 'There is no command "launch"'],
    [['demo', '--port', 'eighty'], '--port must be a whole number'],
    [['serve', '--empty'], "Unknown option '--empty'"],
  ])('refuses %j', async (args, message) => {
    expect(await finish(args)).toEqual({ status: 1, output: expect.stringContaining(message) });
  });

  it('does not serve with wrong or emulator settings, and names each', async () => {
    const env = productionEnvironment({ PORT: 'http', FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099' });
    const { status, output } = await finish(['serve'], env);
    expect(status).toBe(1);
    expect(output).toMatch(/PORT must be.*FIREBASE_AUTH_EMULATOR_HOST must not be set/s);
  });
});

const clusterUrl = inject('postgresUrl');

describe.skipIf(!clusterUrl)('serve', () => {
  const newDatabase = async () => ({ DATABASE_URL: await createDatabase(clusterUrl!) });

  it('says that the database is at fault, without its password', async () => {
    const url = Object.assign(new URL('missing', clusterUrl!), { password: 'hunter2' });
    const { status, output } = await finish(['serve'], productionEnvironment({ DATABASE_URL: url.href }));
    expect(status).toBe(1);
    expect(output).toMatch(/DATABASE_URL.*"missing" does not exist/);
    expect(output).not.toContain('hunter2');
  });

  it('starts three at once on a new database, with no demo route and no unsigned token', async () => {
    const settings = await newDatabase();
    const servers = await Promise.all([1, 2, 3].map(() => startServer(settings)));
    for (const { request } of servers)
      expect((await request('GET', '/stores')).body).toEqual({ stores: [], holidays: [] });

    const { request, url } = servers[0]!;
    const body = { email: 'admin@example.com', now: '2030-01-01T00:00:00Z' };
    expect((await request('POST', '/demo/sign-in', { body })).status).toBe(404);
    expect((await request('PUT', '/demo/clock', { body })).status).toBe(404);
    expect((await request('GET', '/demo/')).status).toBe(404);
    expect((await request('GET', '/client-config')).body.emulators).toBeNull();

    const token = new UnsecuredJWT({ sub: 'admin', email: body.email, email_verified: true })
      .setAudience('salon-test')
      .setIssuer('https://securetoken.google.com/salon-test')
      .setIssuedAt()
      .setExpirationTime('1h')
      .encode();
    expect((await request('GET', '/operator/me', { token })).status).toBe(401);

    const { port } = new URL(url);
    await expect(startServer({ ...settings, PORT: port })).rejects.toThrow(`Port ${port} is already in use`);
  });

  it('finishes a request that is under way when it is told to stop, even twice', async () => {
    const keys = await KeyServer.start();
    onTestFinished(() => keys.close());
    const server = await startServer(await newDatabase(), keys);
    const headers = {
      authorization: `Bearer ${await keys.tokenFor('kim@example.com')}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const request = httpRequest(`${server.url}/me`, { method: 'PUT', headers, agent: new Agent({ keepAlive: true }) });
    await once(request, 'continue');

    const ended = server.stop('SIGTERM');
    await server.waitFor(/"Stopping"/);
    void server.stop('SIGTERM');
    request.end(JSON.stringify({ nickname: 'Kim' }));
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await ended).toBe(0);
    const lines = server.output().trim().split('\n');
    expect(lines.map((line) => JSON.parse(line).msg).slice(-2)).toEqual(['Request', 'Stopped']);
  });

  it('reports an uncaught error, scrubbed, before it exits', async () => {
    const [keys, { reports, settings }] = await Promise.all([KeyServer.start(), startReportCollector()]);
    onTestFinished(() => keys.close());
    const CRASH_MESSAGE = 'Fell over on kim@example.com';
    const server = await startServer({ ...(await newDatabase()), ...settings, CRASH_MESSAGE }, keys);

    expect(await server.stop('SIGWINCH')).toBe(1);
    expect(JSON.parse(reports[0]!).events).toMatchObject([
      { unhandled: true, exceptions: [{ message: 'Fell over on [REDACTED]' }] },
    ]);
    expect(reports[0] + server.output()).not.toContain('kim@');
  });
});
