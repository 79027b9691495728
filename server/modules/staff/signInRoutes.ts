import {
  staffCodeRequestSchema,
  staffCodeVerificationSchema,
  tokenResponseSchema,
} from '@townbell/domain/auth/session';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';

import type {ServerContext} from '../../context';
import {runTransaction} from '../../database/database';
import {ApiError} from '../../http/ApiError';
import type {Api} from '../../http/createApi';
import {noContentResponse} from '../../http/routeSchemas';
import {countAttempt, resetAttempts, type ThrottleRule} from '../auth/throttle';
import {redeemSignInCode, sendSignInCodeJob} from './signInCodes';

const THROTTLE_WINDOW_MS = 15 * MS_PER_MINUTE;
const EMAIL_THROTTLE: ThrottleRule = {
  name: 'staff-code-request',
  maxAttemptCount: 5,
  windowMs: THROTTLE_WINDOW_MS,
};
/** Covers requests and verifications. A whole town hall shares one address. */
const IP_ADDRESS_THROTTLE: ThrottleRule = {
  name: 'staff-sign-in',
  maxAttemptCount: 200,
  windowMs: THROTTLE_WINDOW_MS,
};

export function registerSignInRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/auth/staff/request',
    {
      config: {access: ['public']},
      schema: {
        summary: 'Mail a sign-in code, if the address has an account',
        body: staffCodeRequestSchema,
        response: noContentResponse,
      },
    },
    async ({body: {email}, ip}, reply) => {
      await countAttempt(context, IP_ADDRESS_THROTTLE, ip);
      await countAttempt(context, EMAIL_THROTTLE, email);
      await runTransaction(context.database, transaction =>
        context.jobQueue.enqueue(transaction, sendSignInCodeJob, {email}),
      );
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/staff/verify',
    {
      config: {access: ['public']},
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: staffCodeVerificationSchema,
        response: {200: tokenResponseSchema},
      },
    },
    async ({body: {email, code}, ip}) => {
      await countAttempt(context, IP_ADDRESS_THROTTLE, ip);
      const id = await redeemSignInCode(context, email, code);
      if (id === undefined)
        throw new ApiError(
          'invalid_code',
          'The code is wrong, used or expired',
        );

      await resetAttempts(context, EMAIL_THROTTLE, email);
      return {
        token: context.sessionTokens.issueToken({accountType: 'staffUser', id}),
      };
    },
  );
}
