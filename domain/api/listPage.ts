import * as z from 'zod';

import {createTextSchema} from '../validation/fields';

export const listQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^[\w-]{1,2000}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
  search: createTextSchema(0, 100).optional(),
});

export type ListQuery = z.output<typeof listQuerySchema>;

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
