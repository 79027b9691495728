import * as z from 'zod';

import {createListPageSchema} from '../api/listPage';
import {STAFF_ROLES} from '../auth/session';
import {createTextSchema, emailSchema} from '../validation/fields';

export const staffAccountInputSchema = z.object({
  email: emailSchema,
  displayName: createTextSchema(1, 100),
  role: z.enum(STAFF_ROLES),
});

export const staffAccountSchema = staffAccountInputSchema.extend({
  id: z.string(),
});

/** The response of `GET /staff/accounts`: one page, sorted by name. */
export const staffAccountPageSchema = createListPageSchema(staffAccountSchema);

export type StaffAccountInput = z.output<typeof staffAccountInputSchema>;
export type StaffAccount = z.output<typeof staffAccountSchema>;
