import {useTranslation} from 'react-i18next';

import {ApiError} from '../../../services/api/ApiError';
import {Banner} from '../../../ui/Banner';
import {getIssueMessage, getUploadErrorMessage} from './getIssueMessage';
import type {ImportRunHandle} from './useImportRun';

/** Shows nothing unless `run` has failed. */
export function ImportFailureBanner({
  run: {data, error, variables},
}: {
  run: ImportRunHandle;
}) {
  const {t} = useTranslation();
  if (data?.status === 'failed')
    return (
      <Banner
        isAlert
        tone="danger"
        title={t('imports.failed')}
        message={getIssueMessage(data.error, t)}
      />
    );
  if (!error) return null;

  const isOutcomeUnknown =
    error instanceof ApiError &&
    error.isTransient &&
    !variables.options.isDryRun;
  return isOutcomeUnknown ? (
    <Banner
      isAlert
      tone="warning"
      title={t('imports.interrupted')}
      message={t('imports.interruptedMessage')}
    />
  ) : (
    <Banner
      isAlert
      tone="danger"
      title={t('imports.failed')}
      message={getUploadErrorMessage(error, t)}
    />
  );
}
