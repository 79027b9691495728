import type {SessionRole, StaffRole} from '@townbell/domain/auth/session';
import type {FastifyRequest} from 'fastify';

export type Account =
  | {role: StaffRole; id: string; displayName: string; email: string}
  | {role: 'business'; id: string; displayName: string; placeIds: string[]};

export type SessionCaller = Account & {sessionId: string};

export type Caller =
  | SessionCaller
  | {role: 'device'; deviceSecretHash: string}
  /** Any Bearer token. The route looks it up. */
  | {role: 'pushToken'; pushToken: string};

export type AccessRule = readonly (Caller['role'] | 'public')[];

export const CONTENT_ROLES = [
  'staff',
  'editor',
] as const satisfies SessionRole[];
export const SESSION_ROLES = [
  ...CONTENT_ROLES,
  'business',
] as const satisfies SessionRole[];

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server does not start if a route omits it. */
    access?: AccessRule;
  }
  interface FastifyRequest {
    /** Null on public routes. */
    caller: Caller | null;
  }
}

function hasRole<Role extends Caller['role']>(
  caller: Caller | null,
  roles: readonly Role[],
): caller is Caller & {role: Role} {
  return roles.some(role => role === caller?.role);
}

/** Returns the caller with the type of `roles`, which must cover the route's access rule. */
export function getCaller<Role extends Caller['role']>(
  {caller}: FastifyRequest,
  roles: readonly Role[],
): Caller & {role: Role} {
  if (hasRole(caller, roles)) return caller;
  throw new Error(
    `caller role (${String(caller?.role)}) must be one of roles (${roles.join(', ')})`,
  );
}
