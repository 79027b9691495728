import {LOCALES} from '@townbell/domain/municipality/locale';
import {
  DEFAULT_OFFER_RADIUS_KM,
  MAX_OFFER_RADIUS_KM,
  MIN_OFFER_RADIUS_KM,
} from '@townbell/domain/offers/nearbyOffers';
import {pushTopicSchema} from '@townbell/domain/push/pushMessage';
import * as z from 'zod';

import {savedItemSchema} from './savedItem';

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
  isPushEnabled: z.boolean().catch(false),
  isInstantDeliveryEnabled: z.boolean().catch(true),
  pushTopics: z.array(pushTopicSchema).catch(['warnings', 'news']),
  pushToken: z.string().nullable().catch(null),
  /** Identifies the language and topics that the server has for `pushToken`. */
  pushRegistrationKey: z.string().nullable().catch(null),
  /** The id of the last displayed push message. */
  pushCursor: z.int().catch(0),
  dismissedNotificationOffers: z.array(z.enum(['home', 'report'])).catch([]),
  /** The staff sign-in that waits for its code. */
  staffCodeRequest: z
    .object({email: z.string(), expiresAtMs: z.number()})
    .nullable()
    .catch(null),
  /** Most recently saved first. */
  savedItems: z.array(savedItemSchema).catch([]),
  /** Exempts the town map's tiles from eviction. */
  isTownMapKept: z.boolean().catch(false),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingName = keyof Settings;
