import {OFFER_MAX_DURATION_DAYS} from '../content/offer';
import {MS_PER_DAY, MS_PER_HOUR} from '../time/durations';

const OFFER_ALERT_INTERVAL_MS = 6 * MS_PER_HOUR;
const SEEN_OFFER_RETENTION_MS = OFFER_MAX_DURATION_DAYS * MS_PER_DAY;

/** The time at which each offer was last announced or opened, in epoch milliseconds, by offer id. */
type SeenOffers = Record<string, number>;

/** Uses the absolute difference, so that an alert under a clock that was far ahead does not suppress all later ones. */
export function isOfferAlertDue(
  lastAlertAtMs: number | null,
  now: Date,
): boolean {
  return (
    lastAlertAtMs === null ||
    Math.abs(now.getTime() - lastAlertAtMs) >= OFFER_ALERT_INTERVAL_MS
  );
}

/** Adds `offerIds`, and drops the entries that are older than an offer can last. */
export function addSeenOffers(
  seenOffers: SeenOffers,
  offerIds: readonly string[],
  now: Date,
): SeenOffers {
  const nowMs = now.getTime();
  return Object.fromEntries([
    ...Object.entries(seenOffers).filter(
      ([, seenAtMs]) => nowMs - seenAtMs <= SEEN_OFFER_RETENTION_MS,
    ),
    ...offerIds.map((id): [string, number] => [id, nowMs]),
  ]);
}
