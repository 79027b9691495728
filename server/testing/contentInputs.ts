import type {ContentType} from '@townbell/domain/content/contentTypes';
import {
  buildEvent,
  buildNewsItem,
  buildOffer,
  buildPlace,
  buildRoute,
  buildTour,
} from '@townbell/domain/testing/builders';

interface ContentReferences {
  placeId: string;
  imageUrl: string;
  /** A 2:1 image. */
  panoramaUrl: string;
  tourId?: string;
}

/** Returns the body of a POST that creates an item. It has a value in every nested field, and no id. */
export function buildContentInput(
  type: ContentType,
  {placeId, imageUrl, panoramaUrl, tourId}: ContentReferences,
): object {
  const hours = [{weekday: 3, opens: '08:00', closes: '18:00'}];
  const itemsByType = {
    place: buildPlace({
      hours,
      hoursExceptions: [
        {startDate: '2027-06-01', endDate: '2027-06-09', hours, note: 'Summer'},
      ],
      photoUrls: [imageUrl],
      panoramaTourId: tourId ?? null,
    }),
    news: buildNewsItem({
      imageUrl,
      links: [{targetType: 'place', targetId: placeId}],
    }),
    event: buildEvent({placeId}),
    route: buildRoute({elevationsM: [400, 410]}),
    tour: buildTour({
      scenes: [
        {
          id: 'square',
          title: 'Square',
          imageUrl: panoramaUrl,
          hotspots: [{yaw: 10, pitch: 0, targetSceneId: 'tower'}],
        },
        {id: 'tower', title: 'Tower', imageUrl: panoramaUrl, hotspots: []},
      ],
    }),
    offer: buildOffer({placeId, imageUrl}),
  };
  return {...itemsByType[type], id: undefined};
}
