import type { Auth } from 'firebase-admin/auth';
import { LRUCache } from 'lru-cache';
import type { Agent } from 'node:http';
import { SECOND_MS } from '#domain/time';
import { oneAtATime } from '../oneAtATime.ts';
import { Outage } from './outage.ts';

export interface Identity {
  authId: string;
  /** In lower case. Null unless the sign-in service has verified it. */
  verifiedEmail: string | null;
}

export interface IdentityProvider {
  /** Null for a bad token. Throws an `Outage` when it cannot be checked. */
  verify(token: string): Promise<Identity | null>;
  /** Succeeds when the user is already gone. Throws an `Outage` for any other failure. */
  deleteUser(authId: string): Promise<void>;
}

const MAX_CACHED_TOKENS = 20_000;
const TIMEOUT_MS = 5 * SECOND_MS;

// The SDK gives a failure to fetch Google's keys the same code as a forged token. Only the message differs.
const KEY_OUTAGE = /^Error (fetching public keys|while making request)/;

function isOutage({ code = '', message }: Error & { code?: string }): boolean {
  return !code.startsWith('auth/') || code === 'auth/internal-error' || KEY_OUTAGE.test(message);
}

/** For the Firebase app's `httpAgent`. The SDK fetches keys with no time limit, and would never close a silent socket. */
export function withSocketDeadline(agent: Agent, timeoutMs = TIMEOUT_MS): Agent {
  const connect = agent.createConnection.bind(agent);
  agent.createConnection = (...details) => {
    const socket = connect(...details);
    const timer = setTimeout(() => socket?.destroy(new Error('Timed out')), timeoutMs);
    return socket?.once('close', () => clearTimeout(timer));
  };
  return agent;
}

function withinTimeout<Result>(work: (isLate: () => boolean) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    let isLate = false;
    const timer = setTimeout(() => ((isLate = true), reject(new Error('Timed out'))), TIMEOUT_MS);
    work(() => isLate)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Firebase Authentication. A token's signature is checked once; whether its account still exists is not its concern. */
export function firebaseIdentity(auth: Auth): IdentityProvider {
  const verified = new LRUCache<string, { identity: Identity; expiresAtMs: number }>({ max: MAX_CACHED_TOKENS });
  // While the SDK has no keys, each check fetches them. With keys, a check waits for nothing, so taking turns is free.
  const inTurn = oneAtATime();

  return {
    async verify(token) {
      const known = verified.get(token);
      if (known && Date.now() < known.expiresAtMs) return known.identity;

      const claims = await withinTimeout((isLate) =>
        inTurn(async () => (isLate() ? null : auth.verifyIdToken(token))),
      ).catch((error) => {
        if (!(error instanceof SyntaxError) && isOutage(error)) throw new Outage('signIn', error);
      });
      if (!claims) return null;
      const identity = {
        authId: claims.uid,
        verifiedEmail: (claims.email_verified && claims.email?.toLowerCase()) || null,
      };
      verified.set(token, { identity, expiresAtMs: claims.exp * SECOND_MS });
      return identity;
    },

    async deleteUser(authId) {
      await withinTimeout(() => auth.deleteUser(authId)).catch((error) => {
        if (error.code !== 'auth/user-not-found') throw new Outage('signIn', error);
      });
    },
  };
}
