import {
  businessSignInSchema,
  tokenResponseSchema,
} from '@townbell/domain/auth/session';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';
import {eq} from 'drizzle-orm';

import type {ServerContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import type {Api} from '../../http/createApi';
import {countAttempt, type ThrottleRule} from '../auth/throttle';
import {hashAccessCode} from './accessCode';
import {businesses} from './schema';

/**
 * Counts and refuses only wrong codes, because a whole town can share one address behind a proxy or a mobile carrier.
 * What makes guessing infeasible is the code's 80 bits, not this limit.
 */
const FAILED_SIGN_IN_THROTTLE: ThrottleRule = {
  name: 'business-sign-in',
  maxAttemptCount: 10,
  windowMs: 15 * MS_PER_MINUTE,
};

export function registerBusinessSignInRoute(
  api: Api,
  context: ServerContext,
): void {
  api.post(
    '/auth/business',
    {
      config: {access: ['public']},
      schema: {
        summary: 'Sign in with an access code',
        body: businessSignInSchema,
        response: {200: tokenResponseSchema},
      },
    },
    async request => {
      const [business] = await context.database
        .select()
        .from(businesses)
        .where(
          eq(
            businesses.accessCodeHash,
            hashAccessCode(request.body.accessCode),
          ),
        );
      if (!business) {
        await countAttempt(context, FAILED_SIGN_IN_THROTTLE, request.ip);
        throw new ApiError(
          'invalid_code',
          'accessCode does not belong to a business',
        );
      }

      const {id, sessionVersion, isSuspended} = business;
      if (isSuspended)
        throw new ApiError(
          'business_suspended',
          `business (${id}) is suspended`,
        );
      return {
        token: context.sessionTokens.issueToken({
          accountType: 'business',
          id,
          sessionVersion,
        }),
      };
    },
  );
}
