import type {TFunction} from 'i18next';

import {en} from '../../locales/resources';

function isLabelledField(
  field: string,
): field is keyof typeof en.portal.fields {
  return Object.keys(en.portal.fields).includes(field);
}

/** Returns the distinct user-facing names of the API's `fields`. A field without one, such as `updatedAt`, is omitted. */
export function getFieldLabels(
  fields: readonly string[],
  t: TFunction,
): string[] {
  return [
    ...new Set(
      fields.filter(isLabelledField).map(field => t(`portal.fields.${field}`)),
    ),
  ];
}
