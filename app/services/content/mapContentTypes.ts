import {
  CONTENT_TYPES,
  type ContentType,
} from '@townbell/domain/content/contentTypes';

export function mapContentTypes<Value>(
  getValue: (type: ContentType) => Value,
): Record<ContentType, Value> {
  return Object.fromEntries(
    CONTENT_TYPES.map(type => [type, getValue(type)]),
  ) as Record<ContentType, Value>;
}
