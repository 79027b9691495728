import {
  LINK_TARGET_TYPES,
  newsInputSchema,
} from '@townbell/domain/content/news';
import {offerInputSchema} from '@townbell/domain/content/offer';
import {tourInputSchema} from '@townbell/domain/content/tour';

import {BUSINESSES} from './businesses';
import {
  addHours,
  type ContentContext,
  getRelativeInstant,
} from './ContentContext';
import {createEvents} from './createEvents';
import {createPlaces} from './createPlaces';
import {createRoutes} from './createRoutes';
import {NEWS} from './news';
import {OFFERS} from './offers';
import {TOURS} from './tours';

function createNews({now, getImageUrl}: ContentContext) {
  return NEWS.map(
    ({id, ageHours, image, links = {}, warningHours, ...fields}) => ({
      id,
      publishedAt: addHours(now, -ageHours).toISOString(),
      ...newsInputSchema.parse({
        ...fields,
        imageUrl: image && getImageUrl(image),
        links: LINK_TARGET_TYPES.filter(targetType => links[targetType]).map(
          targetType => ({targetType, targetId: links[targetType]}),
        ),
        warningExpiresAt:
          warningHours && addHours(now, warningHours).toISOString(),
      }),
    }),
  );
}

function createOffers(
  {now, getImageUrl}: ContentContext,
  places: ReturnType<typeof createPlaces>,
) {
  return OFFERS.map(({id, image, days: [firstDay, lastDay], ...fields}) => {
    const place = places.find(candidate => candidate.id === fields.placeId);
    const business = BUSINESSES.find(({placeIds}) =>
      placeIds.includes(fields.placeId),
    );
    if (!place || !business)
      throw new Error(
        `placeId (${fields.placeId}) must be the id of a business's place`,
      );
    const input = offerInputSchema.parse({
      ...fields,
      imageUrl: image && getImageUrl(image),
      startsAt: getRelativeInstant(now, firstDay, '08:00'),
      endsAt: getRelativeInstant(now, lastDay, '18:00'),
    });
    return {
      id,
      businessId: business.id,
      lat: place.lat,
      lon: place.lon,
      ...input,
    };
  });
}

function createTours({getImageUrl}: ContentContext) {
  return TOURS.map(({id, name, scenes}) => ({
    id,
    ...tourInputSchema.parse({
      name,
      scenes: scenes.map(scene => ({
        ...scene,
        imageUrl: getImageUrl(scene.image),
      })),
    }),
  }));
}

/** Returns the items of every content type, validated by the domain's input schemas. */
export function createDemoContent(context: ContentContext) {
  const places = createPlaces(context);
  return {
    tour: createTours(context),
    place: places,
    event: createEvents(context.now),
    route: createRoutes(),
    offer: createOffers(context, places),
    news: createNews(context),
  };
}
