import {LOCALES} from '@townbell/domain/municipality/locale';
import {
  DEFAULT_OFFER_RADIUS_KM,
  MAX_OFFER_RADIUS_KM,
  MIN_OFFER_RADIUS_KM,
} from '@townbell/domain/offers/nearbyOffers';
import * as z from 'zod';

/** A new setting is one line here and needs no migration. `catch` gives its default, also for an invalid stored value. */
export const settingsSchema = z.object({
  /** Null follows the device's language. */
  localeOverride: z.enum(LOCALES).nullable().catch(null),
  offerRadiusKm: z
    .number()
    .min(MIN_OFFER_RADIUS_KM)
    .max(MAX_OFFER_RADIUS_KM)
    .catch(DEFAULT_OFFER_RADIUS_KM),
  isOfferAlertEnabled: z.boolean().catch(true),
  lastOfferAlertAtMs: z.number().nullable().catch(null),
  seenOffers: z.record(z.string(), z.number()).catch({}),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingName = keyof Settings;
