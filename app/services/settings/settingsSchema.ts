import {LOCALES} from '@townbell/domain/municipality/locale';
import * as z from 'zod';

/** A new setting is one line here and needs no migration. `catch` gives its default, also for an invalid stored value. */
export const settingsSchema = z.object({
  /** Null follows the device's language. */
  localeOverride: z.enum(LOCALES).nullable().catch(null),
  offerRadiusKm: z.number().min(0.5).max(10).catch(2),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingName = keyof Settings;
