import {randomUUID} from 'node:crypto';

import jwt from '@fastify/jwt';
import {SESSION_DURATION_DAYS} from '@townbell/domain/auth/session';
import type {Clock} from '@townbell/domain/time/clock';
import {MS_PER_DAY, MS_PER_SECOND} from '@townbell/domain/time/durations';
import * as z from 'zod';

import type {Api} from '../../http/createApi';

const sessionSubjectSchema = z.discriminatedUnion('accountType', [
  z.object({accountType: z.literal('staffUser'), id: z.string()}),
  z.object({
    accountType: z.literal('business'),
    id: z.string(),
    sessionVersion: z.int(),
  }),
]);

const sessionClaimsSchema = sessionSubjectSchema.and(
  z.object({sessionId: z.uuid()}),
);

/** Names an account. Its role and validity are read from the database on each request. */
export type SessionSubject = z.output<typeof sessionSubjectSchema>;

type SessionClaims = z.output<typeof sessionClaimsSchema>;

export interface SessionTokens {
  issueToken(subject: SessionSubject): string;
  /** Returns null for a malformed, forged or expired token. */
  verifyToken(token: string): SessionClaims | null;
}

export async function createSessionTokens(
  api: Api,
  secret: string,
  clock: Clock,
): Promise<SessionTokens> {
  await api.register(jwt, {secret});
  return {
    issueToken: subject =>
      api.jwt.sign(
        {
          ...subject,
          sessionId: randomUUID(),
          iat: Math.floor(clock.getNow().getTime() / MS_PER_SECOND),
        },
        {expiresIn: (SESSION_DURATION_DAYS * MS_PER_DAY) / MS_PER_SECOND},
      ),
    verifyToken(token) {
      try {
        const options = {
          algorithms: ['HS256' as const],
          clockTimestamp: clock.getNow().getTime(),
        };
        return sessionClaimsSchema.parse(api.jwt.verify(token, options));
      } catch {
        return null;
      }
    },
  };
}
