import type {ImportOptions} from '@townbell/domain/imports/importRequest';
import {
  type ImportProgress,
  importRunSchema,
} from '@townbell/domain/imports/importResult';
import {useState} from 'react';

import {usePlatform} from '../../../platform/PlatformContext';
import type {TemporaryFile} from '../../../platform/storage';
import {usePortalMutation} from '../../../services/query/usePortalMutation';
import {createImportBody} from './createImportBody';
import {waitForImport} from './waitForImport';

export interface ImportRequest {
  file: TemporaryFile;
  options: ImportOptions;
}

/** Uploads a file and follows its run to the end. `progress` is null during the upload. */
export function useImportRun() {
  const {files} = usePlatform();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const mutation = usePortalMutation(
    'staff',
    async (api, {file, options}: ImportRequest) => {
      setProgress(null);
      const body = await createImportBody(files, file);
      body.append('options', JSON.stringify(options));
      return waitForImport(
        api,
        await api.post('/imports', body, importRunSchema),
        setProgress,
      );
    },
  );
  return {...mutation, progress};
}

export type ImportRunHandle = ReturnType<typeof useImportRun>;
