import type {ManagedOffer} from '@townbell/domain/content/managedOffer';
import type {Place} from '@townbell/domain/content/place';

import type {RootStackParamList} from '../../../navigation/routes';
import {renderScreen} from '../../../testing/renderScreen';
import {buildOfferAt, CAFE} from '../../offers/testing/offerFixtures';

export function buildOwnOffer(
  overrides: Partial<ManagedOffer> = {},
): ManagedOffer {
  return {
    ...buildOfferAt(0, {id: 'offer'}),
    placeName: CAFE.name,
    isTakenDown: false,
    ...overrides,
  };
}

type PortalScreenName = 'BusinessPortal' | 'OfferEditor' | 'OwnPlaceEditor';

/** Renders a screen for a signed-in business that owns `places` and `offers`. A write is answered with its own values. */
export function renderPortalScreen(
  name: PortalScreenName,
  params: RootStackParamList[PortalScreenName],
  {
    places = [CAFE],
    offers = [],
  }: {places?: Place[]; offers?: ManagedOffer[]} = {},
) {
  return renderScreen(name, params, {
    signedInAs: 'business',
    setUp({server}) {
      server.stubRoute('GET /auth/session', {
        body: {
          role: 'business',
          id: 'business-1',
          displayName: 'Linde & Co',
          places,
        },
      });
      server.stubRoute('GET /offers', ({query}) => ({
        body: {
          items: offers.filter(offer => offer.status === query.status),
          nextCursor: null,
        },
      }));
      server.stubRoute('POST /offers', ({body}) => ({
        body: buildOwnOffer(body as object),
      }));
      for (const [collection, items] of Object.entries({offers, places})) {
        for (const item of items) {
          server.stubRoute(`GET /${collection}/${item.id}`, {body: item});
          server.stubRoute(`PATCH /${collection}/${item.id}`, ({body}) => ({
            body: {...item, ...(body as object)},
          }));
          server.stubRoute(`DELETE /${collection}/${item.id}`, {});
        }
      }
    },
  });
}
