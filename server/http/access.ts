import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Operator } from '#domain/api/operators';
import type { IdentityProvider } from '../adapters/identity.ts';
import type { UserRow } from '../db/schema/users.ts';
import { Refusal } from '../refusals.ts';

export const ACCESS_DESCRIPTIONS = {
  public: 'Anyone. A token is ignored.',
  customer: 'Any signed-in account.',
  operator: 'An admin, or staff of any store.',
  storeStaff: 'An admin, or staff of the store in the path.',
  admin: 'An admin.',
  feed: 'A ticket machine, with a feed key in place of the ID token.',
} as const;
export type Access = keyof typeof ACCESS_DESCRIPTIONS;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Lets a deleted account through to a `customer` route, so that it can finish its deletion. */
    allowDeleted?: boolean;
  }
  interface FastifyRequest {
    /** On `customer` routes: the caller's row, as read for this request. */
    user: UserRow;
    /** On `operator`, `storeStaff` and `admin` routes. */
    operator: Operator;
    /** On `feed` routes: the store that the key speaks for, or null for the whole chain. */
    feedKey: { storeId: string | null };
  }
}

/** Who is asking. Each is read for every request. */
interface Callers {
  identity: IdentityProvider;
  accounts: {
    findOrCreate(authId: string, email: string): Promise<UserRow>;
    isDeleted(authId: string): Promise<boolean>;
  };
  operators: { find(email: string): Promise<Operator | undefined> };
  feedKeys: { authenticate(key: string): Promise<FastifyRequest['feedKey']> };
}

type Guard = (request: FastifyRequest) => Promise<void>;

export function mayOperate({ role, storeIds }: Operator, request: FastifyRequest): boolean {
  const { access } = request.routeOptions.config;
  if (role === 'admin' || access === 'operator') return true;
  return access === 'storeStaff' && storeIds.includes((request.params as { id: string }).id.toLowerCase());
}

export function bearerOf({ headers }: FastifyRequest): string {
  const [scheme, token] = headers.authorization?.split(' ') ?? [];
  if (scheme?.toLowerCase() !== 'bearer' || !token) throw new Refusal('unauthenticated');
  return token;
}

function allowed(operator: Operator | undefined, request: FastifyRequest): Operator {
  if (!operator || !mayOperate(operator, request)) throw new Refusal('forbidden');
  return operator;
}

function guardFor(access: Access, allowDeleted: boolean, { identity, accounts, operators, feedKeys }: Callers): Guard {
  if (access === 'feed')
    return async (request) => void (request.feedKey = await feedKeys.authenticate(bearerOf(request)));
  return async (request) => {
    const caller = await identity.verify(bearerOf(request));
    if (!caller) throw new Refusal('unauthenticated');
    const { authId, verifiedEmail } = caller;
    // Firebase also lets anyone sign up with a password under an address that is not theirs.
    if (!verifiedEmail) throw new Refusal('email_unverified');

    if (access === 'customer') {
      request.user = await accounts.findOrCreate(authId, verifiedEmail);
      if (request.user.deletedAt && !allowDeleted) throw new Refusal('unauthenticated');
      return;
    }
    const [deleted, operator] = await Promise.all([accounts.isDeleted(authId), operators.find(verifiedEmail)]);
    if (deleted) throw new Refusal('unauthenticated');
    request.operator = allowed(operator, request);
  };
}

/** Guards each route before its body is read, and fails start-up for one that does not say who may call it. */
export function enforceAccess(app: FastifyInstance, callers: Callers): void {
  const silent: string[] = [];
  app.decorateRequest('user');
  app.decorateRequest('operator');
  app.decorateRequest('feedKey');
  // A body can be held back for minutes after its headers.
  const checkRoleAgain: Guard = async (request) => {
    if (request.operator) request.operator = allowed(await callers.operators.find(request.operator.email), request);
  };

  app.addHook('onRoute', (route) => {
    const { access, allowDeleted = false } = route.config ?? {};
    if (access === 'storeStaff' && !/\/stores\/:id(\/|$)/.test(route.url)) {
      throw new Error(`${route.method} ${route.url} is for a store's staff, but has no /stores/:id in its path`);
    }
    if (!access) silent.push(`${route.method} ${route.url}`);
    else if (access !== 'public')
      route.onRequest = [guardFor(access, allowDeleted, callers), route.onRequest ?? []].flat();
    if (route.schema?.body) route.preHandler = [checkRoleAgain, route.preHandler ?? []].flat();
  });

  app.addHook('onReady', async () => {
    if (silent.length > 0) throw new Error(`No access is declared for ${silent.join(', ')}`);
  });
}
