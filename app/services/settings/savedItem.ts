import * as z from 'zod';

export const REMINDER_TIMINGS = ['shortlyBefore', 'eveningBefore'] as const;
export type ReminderTiming = (typeof REMINDER_TIMINGS)[number];

export const savedItemSchema = z.object({
  type: z.enum(['place', 'event']),
  id: z.string(),
  /** Always null for a place. */
  reminderTiming: z.enum(REMINDER_TIMINGS).nullable(),
});

export type SavedItem = z.output<typeof savedItemSchema>;
export type SavedItemKey = Pick<SavedItem, 'type' | 'id'>;
