import type {FieldError} from '@townbell/domain/validation/fieldErrors';
import type {TFunction} from 'i18next';

import {ApiError} from '../../services/api/ApiError';

export function getErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof ApiError
    ? t(`errors.api.${error.code}`)
    : t('errors.unexpected');
}

export function getFieldErrorMessage(
  {code, limit}: FieldError,
  t: TFunction,
): string {
  return t(`errors.field.${code}`, {limit});
}
