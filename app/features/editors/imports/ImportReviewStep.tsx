import type {ImportResult} from '@townbell/domain/imports/importResult';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {useBackHandler} from '../../../services/device/useBackHandler';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {ImportFailureBanner} from './ImportFailureBanner';
import {ImportProgressStep} from './ImportProgressStep';
import {ImportResultList} from './ImportResultList';
import {type ImportRequest, useImportRun} from './useImportRun';

interface ImportReviewStepProps {
  /** The request of the dry run that gave `preview`. */
  request: ImportRequest;
  preview: ImportResult;
  onChangeOptions: () => void;
}

/** Shows a dry run, repeats it as the real import on request, and shows that result. */
export function ImportReviewStep({
  request: {file, options},
  preview,
  onChangeOptions,
}: ImportReviewStepProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const run = useImportRun();
  const hasChanges =
    preview.createdCount + preview.updatedCount + preview.removedCount > 0;

  useBackHandler(
    !run.isPending && run.data?.status !== 'succeeded',
    onChangeOptions,
  );

  if (run.isPending)
    return <ImportProgressStep progress={run.progress} isDryRun={false} />;
  if (run.data?.status === 'succeeded') {
    return (
      <StackScreen
        title={t('imports.title')}
        bottomBar={
          <Button
            fill
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        }>
        <ImportResultList
          result={run.data.result}
          notice={
            <Banner
              isAlert
              tone="success"
              title={t('imports.finished')}
              message={t('imports.finishedMessage')}
            />
          }
        />
      </StackScreen>
    );
  }

  const previewNotice = (
    <Banner
      isAlert
      tone="info"
      icon="eye-outline"
      title={file.name}
      message={t(
        hasChanges ? 'imports.previewMessage' : 'imports.noChangesMessage',
      )}
    />
  );
  return (
    <StackScreen
      title={t('imports.previewTitle')}
      bottomBar={
        <>
          <Button
            fill
            variant="tinted"
            label={t('imports.changeOptions')}
            onPress={onChangeOptions}
          />
          {hasChanges && (
            <Button
              fill
              label={t('imports.confirm')}
              onPress={() =>
                run.mutate({file, options: {...options, isDryRun: false}})
              }
            />
          )}
        </>
      }>
      <ImportResultList
        result={preview}
        notice={run.isIdle ? previewNotice : <ImportFailureBanner run={run} />}
      />
    </StackScreen>
  );
}
