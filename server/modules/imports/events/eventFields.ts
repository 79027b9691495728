import {
  type EventInput,
  eventInputSchema,
} from '@townbell/domain/content/event';
import type {Locale} from '@townbell/domain/municipality/locale';
import {webUrlSchema} from '@townbell/domain/validation/fields';
import type ICAL from 'ical.js';

import {ImportError} from '../importIssues';
import {decodeEntities, readDescription} from '../parsing/htmlText';
import {fitText} from '../parsing/importFields';
import {cleanText} from '../parsing/importText';
import type {AddWarning} from '../parsing/parsedFile';

const DEFAULT_CATEGORIES: Record<Locale, string> = {
  en: 'Other',
  de: 'Sonstiges',
};
const MAX_VENUE_LENGTH = 300;

export type EventDetails = Pick<
  EventInput,
  'title' | 'description' | 'category' | 'venueText' | 'isCancelled'
>;

/** Returns the text of the first of `components` that has the property, so that an occurrence inherits from its series. */
export function readText(
  components: ICAL.Component[],
  propertyName: string,
): string {
  const value = components
    .find(component => component.hasProperty(propertyName))
    ?.getFirstPropertyValue(propertyName);
  return typeof value === 'string' ? value : '';
}

export function isPrivateEvent(components: ICAL.Component[]): boolean {
  return /^(PRIVATE|CONFIDENTIAL)$/i.test(readText(components, 'class').trim());
}

function readFullDescription(components: ICAL.Component[]): string {
  const description = readDescription(readText(components, 'description'));
  const url = webUrlSchema.safeParse(readText(components, 'url')).data ?? '';
  return description.includes(url)
    ? description
    : `${description}\n\n${url}`.trim();
}

export function readEventDetails(
  components: ICAL.Component[],
  {category, locale}: {category: string | undefined; locale: Locale},
  addWarning: AddWarning,
): EventDetails {
  const readLine = (propertyName: string) =>
    cleanText(
      decodeEntities(
        readText(components, propertyName).trim().replace(/\n+/g, ', '),
      ),
    );
  const title = readLine('summary');
  if (title === '') throw new ImportError('name_missing');
  const {shape} = eventInputSchema;
  return {
    title: fitText('title', title, shape.title, addWarning),
    description: fitText(
      'description',
      readFullDescription(components),
      shape.description.unwrap(),
      addWarning,
    ),
    category:
      category ??
      fitText(
        'category',
        readLine('categories') || DEFAULT_CATEGORIES[locale],
        shape.category,
        addWarning,
      ),
    venueText:
      fitText(
        'venueText',
        readLine('location'),
        {maxLength: MAX_VENUE_LENGTH},
        addWarning,
      ) || null,
    isCancelled: components.some(component =>
      /^CANCELL?ED$/i.test(readText([component], 'status').trim()),
    ),
  };
}
