import type {ImportIssue} from '@townbell/domain/imports/importIssue';
import {MAX_IMPORT_FILE_MB} from '@townbell/domain/imports/importRequest';
import type {TFunction} from 'i18next';

import {hasErrorCode} from '../../../services/api/ApiError';
import {getErrorMessage} from '../../../ui/format/getErrorMessage';
import {getFieldLabels} from '../../portal/getFieldLabels';

/** Translates `issue`, including the API field names in its parameters. */
export function getIssueMessage(
  {code, params}: Pick<ImportIssue, 'code' | 'params'>,
  t: TFunction,
): string {
  const fieldNames = String(params.field ?? params.fields ?? '');
  const fieldLabels =
    getFieldLabels(fieldNames.split(', '), t).join(', ') || fieldNames;
  return t(`imports.issues.${code}`, {
    replace: {...params, field: fieldLabels, fields: fieldLabels},
  });
}

export function getUploadErrorMessage(error: unknown, t: TFunction): string {
  return hasErrorCode(error, 'payload_too_large')
    ? getIssueMessage(
        {code: 'file_too_large', params: {limitMb: MAX_IMPORT_FILE_MB}},
        t,
      )
    : getErrorMessage(error, t);
}
