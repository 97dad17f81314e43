import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import type { Operator } from '#domain/api/operators';
import { badToken, type IdentityProvider } from '../adapters/identity.ts';
import type { UserRow } from '../db/schema/users.ts';
import type { Callers } from './callers.ts';
import { ApiError } from './errors.ts';

export const ACCESS_DESCRIPTIONS = {
  public: 'Anyone. A token is ignored.',
  customer: 'Any signed-in account.',
  operator: 'An admin, or staff of any store.',
  storeStaff: 'An admin, or staff of the store in the path.',
  admin: 'An admin.',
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
  }
}

function mayOperate({ role, storeIds }: Operator, access: Access, request: FastifyRequest): boolean {
  if (role === 'admin' || access === 'operator') return true;
  return access === 'storeStaff' && storeIds.includes((request.params as { id: string }).id.toLowerCase());
}

function guardFor(
  access: Access,
  allowDeleted: boolean,
  identity: IdentityProvider,
  callers: Callers,
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const [scheme, token] = request.headers.authorization?.split(' ') ?? [];
    if (scheme?.toLowerCase() !== 'bearer' || !token) throw badToken();
    const { authId, verifiedEmail } = await identity.verify(token);
    // Firebase also lets anyone sign up with a password under an address that is not theirs.
    if (!verifiedEmail) throw new ApiError(403, 'email_unverified', 'Sign in with the link sent to your email address');

    if (access === 'customer') {
      request.user = await callers.user(authId, verifiedEmail);
      if (request.user.deletedAt && !allowDeleted) throw badToken();
      return;
    }
    const [deleted, operator] = await Promise.all([callers.isDeleted(authId), callers.operator(verifiedEmail)]);
    if (deleted) throw badToken();
    if (!operator || !mayOperate(operator, access, request)) {
      throw new ApiError(403, 'forbidden', 'Your account is not allowed to do this');
    }
    request.operator = operator;
  };
}

/** Guards each route before its body is read, and fails start-up for one that does not say who may call it. */
export function enforceAccess(app: FastifyInstance, identity: IdentityProvider, callers: Callers): void {
  const unguarded: RouteOptions[] = [];
  app.decorateRequest('user');
  app.decorateRequest('operator');

  app.addHook('onRoute', (route) => {
    const { access, allowDeleted = false } = route.config ?? {};
    if (access === 'storeStaff' && !/\/stores\/:id(\/|$)/.test(route.url)) {
      throw new Error(`${route.method} ${route.url} is for a store's staff, but has no /stores/:id in its path`);
    }
    if (!access || access === 'public') unguarded.push(route);
    else route.onRequest = [guardFor(access, allowDeleted, identity, callers), route.onRequest ?? []].flat();
  });

  app.addHook('onReady', async () => {
    const silent = unguarded.filter((route) => route.config?.access !== 'public');
    if (silent.length > 0) {
      throw new Error(`No access is declared for ${silent.map(({ method, url }) => `${method} ${url}`).join(', ')}`);
    }
  });
}

/** Declares the routes of this scope public, for plugins that add routes of their own, such as static files. */
export function declareScopePublic(scope: FastifyInstance): void {
  scope.addHook('onRoute', (route) => {
    route.config = { access: 'public', ...route.config };
  });
}
