import {isOfferCurrent} from '@townbell/domain/content/offer';
import {getNearbyOffers} from '@townbell/domain/offers/nearbyOffers';
import {
  addSeenOffers,
  isOfferAlertDue,
} from '@townbell/domain/offers/offerAlert';

import {displayNotification} from '../../notifications/notificationChannels';
import type {LocalNotification} from '../../platform/notifications';
import type {AppServices} from '../../services/appServices';
import {memoizeByOwner} from '../../services/memoizeByOwner';
import type {Settings} from '../../services/settings/settingsSchema';
import {createSingleFlight} from '../../services/singleFlight';
import type {SyncTask} from '../../services/sync/syncEngine';
import {joinDetails} from '../../ui/format/joinDetails';
import {getOfferListings, type OfferListing} from './offerQueries';

const POSITION_TIMEOUT_MS = 15_000;

/** Returns false when the storage is full. The user did not ask for this write, so its failure is not shown. */
function storeSeenOffers(
  {settings, platform}: AppServices,
  offerIds: string[],
  otherChanges?: Partial<Settings>,
): boolean {
  const seenOffers = addSeenOffers(
    settings.get('seenOffers'),
    offerIds,
    platform.clock.getNow(),
  );
  try {
    settings.update({...otherChanges, seenOffers});
    return true;
  } catch {
    return false;
  }
}

/** Excludes an offer that the user has opened from later alerts. */
export function markOfferSeen(services: AppServices, offerId: string): void {
  storeSeenOffers(services, [offerId]);
}

async function isAlertAllowed({
  settings,
  permissions,
  platform,
}: AppServices): Promise<boolean> {
  return (
    settings.get('isOfferAlertEnabled') &&
    platform.lifecycle.isForeground() &&
    isOfferAlertDue(
      settings.get('lastOfferAlertAtMs'),
      platform.clock.getNow(),
    ) &&
    (await permissions.check('notifications')) === 'granted' &&
    (await permissions.check('location')) === 'granted'
  );
}

/** Returns them nearest first. The position is read only if a current offer is unseen. */
async function findUnseenNearbyOffers(
  services: AppServices,
): Promise<OfferListing[]> {
  const {platform, settings} = services;
  const seenOffers = settings.get('seenOffers');
  const unseenOffers = getOfferListings(platform.database).filter(
    offer =>
      !Object.hasOwn(seenOffers, offer.id) &&
      isOfferCurrent(offer, platform.clock.getNow()),
  );
  if (unseenOffers.length === 0) return [];

  const position = await services.position.waitForPosition(POSITION_TIMEOUT_MS);
  if (!position) return [];
  const criteria = {
    now: platform.clock.getNow(),
    position,
    radiusKm: settings.get('offerRadiusKm'),
  };
  return getNearbyOffers(unseenOffers, criteria).map(({offer}) => offer);
}

function createNotification(
  {i18n}: AppServices,
  offer: OfferListing,
  otherOfferCount: number,
): LocalNotification {
  return {
    id: 'nearby-offer',
    channel: 'offers',
    title: i18n.t('offers.alert.title', {title: offer.title}),
    body: joinDetails(
      offer.discountLabel,
      offer.placeName,
      otherOfferCount > 0 &&
        i18n.t('offers.alert.others', {count: otherOfferCount}),
    ),
    target: {type: 'offer', targetId: offer.id},
  };
}

async function displayOfferAlert(services: AppServices): Promise<void> {
  if (!(await isAlertAllowed(services))) return;
  const offers = await findUnseenNearbyOffers(services);
  const [nearestOffer] = offers;
  if (!nearestOffer) return;

  // An alert that could not be recorded would repeat at every launch.
  const {clock} = services.platform;
  const offerIds = offers.map(offer => offer.id);
  if (
    !storeSeenOffers(services, offerIds, {
      lastOfferAlertAtMs: clock.getNow().getTime(),
    })
  )
    return;
  await displayNotification(
    services,
    createNotification(services, nearestOffer, offers.length - 1),
  );
}

const getAlertRunner = memoizeByOwner((services: AppServices) =>
  createSingleFlight(() => displayOfferAlert(services)),
);

/** Announces the nearest unseen offer when the app is opened, also offline. */
export const offerAlertTask: SyncTask = {
  async afterSync(services, {trigger}) {
    if (trigger === 'launch' || trigger === 'foreground')
      await getAlertRunner(services)();
  },
};
