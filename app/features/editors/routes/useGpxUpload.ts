import {useMutation} from '@tanstack/react-query';
import {
  gpxReadingSchema,
  type GpxRoute,
} from '@townbell/domain/imports/importResult';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../services/ServicesContext';
import {UPLOAD_MUTATION_KEY} from '../../portal/useIsUploading';
import {createImportBody} from '../imports/createImportBody';
import {
  getIssueMessage,
  getUploadErrorMessage,
} from '../imports/getIssueMessage';

/** Picks a GPX file and has the server read it, without storing anything. */
export function useGpxUpload(onRead: (route: GpxRoute) => void) {
  const {t} = useTranslation();
  const {platform, sessions} = useServices();
  const {
    mutate,
    isPending,
    data: reading,
    error,
  } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn() {
      const file = await platform.documents.pickDocument();
      return (
        file &&
        sessions.staff.api.post(
          '/imports/gpx',
          await createImportBody(platform.files, file),
          gpxReadingSchema,
        )
      );
    },
    onSuccess(result) {
      if (result?.status === 'succeeded') onRead(result.route);
    },
  });
  const issueMessage =
    reading?.status === 'failed'
      ? getIssueMessage(reading.error, t)
      : undefined;

  return {
    chooseFile: () => mutate(),
    isPending,
    errorMessage: error ? getUploadErrorMessage(error, t) : issueMessage,
    warnings:
      reading?.status === 'succeeded'
        ? reading.warnings.map(warning => getIssueMessage(warning, t))
        : [],
  };
}
