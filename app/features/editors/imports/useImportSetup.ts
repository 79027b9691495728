import type {ImportKind} from '@townbell/domain/imports/importRequest';
import type {ImportTable} from '@townbell/domain/imports/importTable';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../../platform/PlatformContext';
import type {TemporaryFile} from '../../../platform/storage';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {showToast} from '../../../ui/showToast';
import {
  createImportDefaults,
  getDryRunOptions,
  importFormSchema,
} from './importForm';
import {useImportRun} from './useImportRun';

/** Holds the chosen file, its options and their dry run. */
export function useImportSetup(initialKind: ImportKind) {
  const {t} = useTranslation();
  const {documents} = usePlatform();
  const form = useSchemaForm(
    importFormSchema,
    createImportDefaults(initialKind),
  );
  const kind = useWatch({control: form.control, name: 'kind'});
  const dryRun = useImportRun();
  const [file, setFile] = useState<TemporaryFile | null>(null);
  const [table, setTable] = useState<ImportTable | null>(null);

  async function chooseFile() {
    const pickedFile = await documents.pickDocument();
    if (!pickedFile) return;
    setFile(pickedFile);
    setTable(null);
    form.setValue('columns', createImportDefaults(kind).columns);
    dryRun.reset();
  }

  const startDryRun = form.handleSubmit(values => {
    if (!file) return;
    dryRun.mutate(
      {file, options: getDryRunOptions(values)},
      {
        onSuccess: outcome =>
          setTable(
            (outcome.status === 'failed' ? outcome.error : outcome.result)
              .table ?? table,
          ),
      },
    );
  });

  return {
    control: form.control,
    kind,
    file,
    table,
    dryRun,
    setKind: (nextKind: ImportKind) => {
      form.reset(createImportDefaults(nextKind));
      setTable(null);
      dryRun.reset();
    },
    chooseFile: () =>
      void chooseFile().catch(() =>
        showToast(t('errors.api.invalid_file'), 'error'),
      ),
    startDryRun: () => void startDryRun(),
  };
}

export type ImportSetup = ReturnType<typeof useImportSetup>;
