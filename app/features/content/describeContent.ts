import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';

import {joinDetails} from '../../ui/format/joinDetails';
import type {TextContext} from '../../ui/format/useTextContext';
import type {Glyph} from '../../ui/GlyphTile';
import type {IconName} from '../../ui/Icon';
import {formatEventSummary} from '../events/eventTexts';
import {ROUTE_TYPE_ICONS} from '../routes/routeTypeIcons';

export const CONTENT_ICONS: Record<ContentType, IconName> = {
  place: 'location',
  news: 'newspaper',
  event: 'calendar',
  route: 'trail-sign',
  tour: 'globe',
  offer: 'pricetag',
};

interface ContentDescription {
  title: string;
  detail: string;
  imageUrl?: string | null;
  /** Replaces the type's icon. */
  glyph?: Glyph;
}

const DESCRIBERS: {
  [Type in ContentType]: (
    item: ContentByType[Type],
    context: TextContext,
  ) => ContentDescription;
} = {
  place: ({name, category, address, photoUrls}, {t}) => ({
    title: name,
    detail: joinDetails(
      t(`common.placeCategories.${category}`),
      address.split(',', 1)[0],
    ),
    imageUrl: photoUrls[0],
    glyph: {category},
  }),
  news: ({title, publishedAt, imageUrl}, {formatter}) => ({
    title,
    detail: formatter.formatRelativeDate(publishedAt),
    imageUrl,
  }),
  event: (event, context) => ({
    title: event.title,
    detail: joinDetails(
      event.isCancelled ? context.t('events.cancelled') : null,
      formatEventSummary(event, context),
    ),
  }),
  route: ({name, type, lengthKm}, {t, formatter}) => ({
    title: name,
    detail: joinDetails(
      t(`routes.types.${type}`),
      formatter.formatKilometers(lengthKm),
    ),
    glyph: {icon: ROUTE_TYPE_ICONS[type], tone: 'success'},
  }),
  tour: ({name, scenes}, {t}) => ({
    title: name,
    detail: t('content.sceneCount', {count: scenes.length}),
    imageUrl: scenes[0]?.imageUrl,
  }),
  offer: ({title, discountLabel, endsAt, imageUrl}, {t, formatter}) => ({
    title,
    detail: joinDetails(
      discountLabel,
      t('content.until', {date: formatter.formatDate(endsAt)}),
    ),
    imageUrl,
  }),
};

/** Returns what a compact row shows of an item of any type. */
export function describeContent<Type extends ContentType>(
  type: Type,
  item: ContentByType[Type],
  context: TextContext,
): ContentDescription {
  return DESCRIBERS[type](item, context);
}
