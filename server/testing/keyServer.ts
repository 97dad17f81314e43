import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { SignJWT, type JWTPayload } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { json } from 'node:stream/consumers';
import { withSocketDeadline } from '../adapters/identity.ts';

export const PROJECT_ID = 'demo-salon-test';
const KEY_ID = 'test-key';

/** Sends whatever the SDK addresses to Google to a port on loopback instead, in plain HTTP. */
class LoopbackAgent extends Agent {
  constructor(private readonly port: number) {
    super();
  }

  override createConnection(): Socket {
    return connect(this.port, '127.0.0.1');
  }
}

/** The real Admin SDK, talking to the key server on this port. */
export function authOnLoopback(port: number, timeoutMs?: number): { auth: Auth; close(): Promise<void> } {
  process.env.METADATA_SERVER_DETECTION = 'none';
  const credential = { getAccessToken: async () => ({ access_token: 'test', expires_in: 3600 }) };
  const httpAgent = withSocketDeadline(new LoopbackAgent(port), timeoutMs);
  const app = initializeApp({ projectId: PROJECT_ID, credential, httpAgent }, randomUUID());
  return { auth: getAuth(app), close: () => deleteApp(app) };
}

/** Stands in for Google: publishes a signing key, signs ID tokens with it, and accepts deletions of users. */
export class KeyServer {
  /** While true, every request gets an error page. */
  down = false;
  readonly deletedUsers = new Set<string>();
  private readonly keys = generateKeyPairSync('rsa', { modulusLength: 2048 });

  private readonly server = createServer(async (request, response) => {
    const answer = (status: number, body: unknown): void => {
      response.writeHead(status, { 'content-type': 'application/json', 'cache-control': 'max-age=3600' });
      response.end(JSON.stringify(body));
    };
    if (this.down) return void response.writeHead(502).end('<html>Bad gateway</html>');
    if (!request.url?.endsWith('accounts:delete')) {
      return answer(200, { [KEY_ID]: this.keys.publicKey.export({ type: 'spki', format: 'pem' }) });
    }
    const { localId } = (await json(request)) as { localId: string };
    if (this.deletedUsers.has(localId)) return answer(400, { error: { message: 'USER_NOT_FOUND' } });
    this.deletedUsers.add(localId);
    answer(200, {});
  });

  static async start(): Promise<KeyServer> {
    const keyServer = new KeyServer();
    await once(keyServer.server.listen(0, '127.0.0.1'), 'listening');
    return keyServer;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  /** An RS256 ID token, good for an hour. Its uid is `uid-<email>` unless `claims.sub` says otherwise. */
  tokenFor(email: string, claims: JWTPayload = {}): Promise<string> {
    const now = Math.floor(Date.now() / 1000);
    return new SignJWT({
      iss: `https://securetoken.google.com/${PROJECT_ID}`,
      aud: PROJECT_ID,
      sub: `uid-${email}`,
      iat: now,
      auth_time: now,
      exp: now + 3600,
      email,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(this.keys.privateKey);
  }

  async close(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }
}
