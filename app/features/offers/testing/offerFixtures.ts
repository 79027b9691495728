import type {Offer} from '@townbell/domain/content/offer';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {
  buildOffer,
  buildPlace,
  TOWN_CENTER,
} from '@townbell/domain/testing/builders';

export const CAFE = buildPlace({
  id: 'cafe',
  name: 'Café Linde',
  address: 'Marktplatz 4',
});

/** Returns a current offer of `CAFE`, `distanceM` north of the town centre. */
export function buildOfferAt(
  distanceM: number,
  overrides: Partial<Offer> = {},
): Offer {
  return buildOffer({
    placeId: CAFE.id,
    ...offsetCoordinates(TOWN_CENTER, {northM: distanceM}),
    ...overrides,
  });
}
