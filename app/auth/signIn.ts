import {tokenResponseSchema} from '@townbell/domain/auth/session';

import {ignoredBodySchema} from '../services/api/responseBody';
import type {AppServices} from '../services/appServices';

export async function signInBusiness(
  {api, sessions}: AppServices,
  credentials: {accessCode: string},
): Promise<void> {
  const {token} = await api.post(
    '/auth/business',
    credentials,
    tokenResponseSchema,
  );
  await sessions.business.signIn(token);
}

export function requestStaffCode(
  {api}: AppServices,
  recipient: {email: string},
): Promise<void> {
  return api.post('/auth/staff/request', recipient, ignoredBodySchema);
}

export async function signInStaff(
  {api, sessions}: AppServices,
  credentials: {email: string; code: string},
): Promise<void> {
  const {token} = await api.post(
    '/auth/staff/verify',
    credentials,
    tokenResponseSchema,
  );
  await sessions.staff.signIn(token);
}
