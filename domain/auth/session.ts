import * as z from 'zod';

import {placeSchema} from '../content/place';
import {emailSchema} from '../validation/fields';

export const STAFF_ROLES = ['staff', 'editor'] as const;
export const SESSION_DURATION_DAYS = 30;
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;

export const staffCodeRequestSchema = z.object({email: emailSchema});

export const staffCodeVerificationSchema = staffCodeRequestSchema.extend({
  code: z
    .string()
    .max(40)
    .overwrite(code => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});

export const businessSignInSchema = z.object({
  accessCode: z.string().trim().min(1).max(100),
});

export const tokenResponseSchema = z.object({token: z.string()});

/** The response of `GET /auth/session`. */
export const sessionSchema = z.discriminatedUnion('role', [
  z.object({
    role: z.enum(STAFF_ROLES),
    id: z.string(),
    displayName: z.string(),
    email: z.string(),
  }),
  z.object({
    role: z.literal('business'),
    id: z.string(),
    displayName: z.string(),
    places: z.array(placeSchema),
  }),
]);

export type StaffRole = (typeof STAFF_ROLES)[number];
export type Session = z.output<typeof sessionSchema>;
export type SessionRole = Session['role'];
