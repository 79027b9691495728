import type {ContentType} from '@townbell/domain/content/contentTypes';

import {useRootNavigation} from '../../navigation/useRootNavigation';

/** Returns a function that opens the detail screen of an item of any type. */
export function useOpenContent(): (type: ContentType, id: string) => void {
  const navigation = useRootNavigation();
  const openers: Record<ContentType, (id: string) => void> = {
    place: placeId => navigation.navigate('PlaceDetail', {placeId}),
    news: newsId => navigation.navigate('NewsDetail', {newsId}),
    event: eventId => navigation.navigate('EventDetail', {eventId}),
    route: routeId => navigation.navigate('RouteDetail', {routeId}),
    tour: tourId => navigation.navigate('TourView', {tourId}),
    offer: offerId => navigation.navigate('OfferDetail', {offerId}),
  };
  return (type, id) => openers[type](id);
}
