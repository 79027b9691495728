import {getChangedFields} from '../../content/getChangedFields';

/** Fields that are only valid together, so that an edit of one protects all. */
const LINKED_FIELDS = [
  ['lat', 'lon'],
  ['startsAt', 'endsAt', 'isAllDay'],
  ['geometry', 'elevationsM', 'gapIndices', 'lengthKm', 'ascentM'],
];
/** Fields that no import format supplies. */
const PORTAL_FIELDS = new Set(['photoUrls', 'panoramaTourId', 'placeId']);

interface MergedItem<Draft> {
  draft: Draft;
  isChanged: boolean;
  /** The edited fields whose imported value was not applied. */
  keptFields: string[];
}

/** Applies an imported draft to the stored item, except for the fields that a person has edited. */
export function mergeEdits<Draft extends object>(
  importedDraft: Draft,
  storedItem: object,
  editedFields: readonly string[],
): MergedItem<Draft> {
  const protectedFields = new Set(
    editedFields.flatMap(
      field => LINKED_FIELDS.find(fields => fields.includes(field)) ?? field,
    ),
  );
  const storedValues = new Map<string, unknown>(Object.entries(storedItem));
  const differingFields = getChangedFields(storedItem, importedDraft);
  const retainedFields = differingFields.filter(
    field => protectedFields.has(field) || PORTAL_FIELDS.has(field),
  );
  return {
    draft: {
      ...importedDraft,
      ...Object.fromEntries(
        retainedFields.map(field => [field, storedValues.get(field)]),
      ),
    },
    isChanged: retainedFields.length < differingFields.length,
    keptFields: retainedFields.filter(field => !PORTAL_FIELDS.has(field)),
  };
}
