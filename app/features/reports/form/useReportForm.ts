import type {BoundingBox} from '@townbell/domain/geo/boundingBox';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../services/ServicesContext';
import {useFormSubmit} from '../../../ui/forms/useFormSubmit';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {showToast} from '../../../ui/showToast';
import {
  createReportValuesSchema,
  type EditableReport,
  type ValidReportValues,
} from '../data/localReport';
import {discardReport, saveReportValues} from '../data/reportDrafts';
import {getLocalReport} from '../data/reportQueries';
import {getReportQueue} from '../data/reportQueue';
import {useReportPhotos} from './useReportPhotos';

export interface ReportFormOptions {
  report: EditableReport;
  boundingBox: BoundingBox;
  /** Called when the report has been queued or replaced by a subscription. */
  onFinish: () => void;
}

/** Saves each change on the phone. Submitting queues the report and does not wait for the network. */
export function useReportForm({
  report,
  boundingBox,
  onFinish,
}: ReportFormOptions) {
  const {t} = useTranslation();
  const services = useServices();
  const queue = getReportQueue(services);
  const schema = useMemo(
    () => createReportValuesSchema(boundingBox),
    [boundingBox],
  );
  const form = useSchemaForm(schema, report.values);
  const photos = useReportPhotos(form, report.localId);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const {subscribe} = form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => {
          try {
            saveReportValues(services, report, values);
            setHasWriteFailed(false);
          } catch {
            setHasWriteFailed(true);
          }
        },
      }),
    [subscribe, services, report],
  );

  function enqueueReport(values: ValidReportValues): Promise<void> {
    try {
      queue.enqueue(report.localId, values);
    } catch (error) {
      setHasWriteFailed(true);
      throw error;
    }
    return Promise.resolve();
  }

  async function sendAndShowResult() {
    await queue.send();
    const state = getLocalReport(
      services.platform.database,
      report.localId,
    )?.state;
    if (state === 'sent') showToast(t('reports.toasts.sent'));
    else if (state === 'draft') showToast(t('reports.toasts.refused'), 'error');
    else showToast(t('reports.toasts.queued'), 'info');
  }

  const submission = useFormSubmit(form, {
    onSubmit: enqueueReport,
    onSuccess() {
      void services.jobs.run(sendAndShowResult);
      onFinish();
    },
  });

  /** Resolves to false, after showing the failure, when the report is still stored. */
  function discard(): Promise<boolean> {
    return discardReport(services, report).then(
      () => true,
      () => {
        showToast(t('reports.writeFailed'), 'error');
        return false;
      },
    );
  }

  return {
    form,
    photos,
    discard,
    onFinish,
    submission: {
      submit: submission.submit,
      isPending: submission.isPending || photos.isAdding,
      errorMessage: hasWriteFailed
        ? t('reports.writeFailed')
        : submission.errorMessage,
    },
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;
