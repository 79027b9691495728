import {deviceSecretSchema} from '@townbell/domain/auth/deviceIdentity';
import {and, eq} from 'drizzle-orm';

import type {ServerContext} from '../../context';
import type {Queryable} from '../../database/database';
import {ApiError} from '../../http/ApiError';
import type {Api} from '../../http/createApi';
import {businesses} from '../businesses/schema';
import type {AccessRule, Account, Caller} from './callers';
import {staffUsers} from './schema';
import {hashSecret} from './secrets';
import {isSessionRevoked} from './sessionRevocation';
import type {SessionSubject} from './sessionTokens';

async function findAccount(
  database: Queryable,
  subject: SessionSubject,
): Promise<Account | undefined> {
  if (subject.accountType === 'staffUser') {
    const {id, role, displayName, email} = staffUsers;
    const [staffUser] = await database
      .select({id, role, displayName, email})
      .from(staffUsers)
      .where(eq(id, subject.id));
    return staffUser;
  }
  const [business] = await database
    .select({
      id: businesses.id,
      displayName: businesses.name,
      placeIds: businesses.placeIds,
    })
    .from(businesses)
    .where(
      and(
        eq(businesses.id, subject.id),
        eq(businesses.sessionVersion, subject.sessionVersion),
      ),
    );
  return business && {role: 'business', ...business};
}

async function identifyCaller(
  context: ServerContext,
  token: string,
  access: AccessRule,
): Promise<Caller | undefined> {
  if (
    access.includes('device') &&
    deviceSecretSchema.safeParse(token).success
  ) {
    return {role: 'device', deviceSecretHash: hashSecret(token.toLowerCase())};
  }
  if (access.includes('pushToken'))
    return {role: 'pushToken', pushToken: token};

  const claims = context.sessionTokens.verifyToken(token);
  if (!claims || (await isSessionRevoked(context.database, claims.sessionId)))
    return undefined;
  const account = await findAccount(context.database, claims);
  return account && {...account, sessionId: claims.sessionId};
}

async function authorizeCaller(
  context: ServerContext,
  access: AccessRule,
  authorizationHeader = '',
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  const caller = token && (await identifyCaller(context, token, access));
  if (!caller)
    throw new ApiError(
      'unauthorized',
      'The Bearer token is missing, invalid or expired',
    );
  if (!access.includes(caller.role)) {
    throw new ApiError(
      'forbidden',
      `role (${caller.role}) must be one of: ${access.join(', ')}`,
    );
  }
  return caller;
}

/** Enforces `config.access` of each route that is registered afterwards, before its body is read. */
export function registerAccessControl(api: Api, context: ServerContext): void {
  api.decorateRequest('caller', null);
  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access)
      throw new Error(
        `route (${String(route.method)} ${route.url}) must declare config.access`,
      );
    if (access.includes('public')) return;

    route.onRequest = [
      async (request, reply) => {
        reply.header('cache-control', 'private, no-store');
        request.caller = await authorizeCaller(
          context,
          access,
          request.headers.authorization,
        );
      },
      ...[route.onRequest ?? []].flat(),
    ];
  });
}
