import {MAX_REPORT_PHOTO_COUNT} from '@townbell/domain/reports/reportInput';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import {useServices} from '../../../services/ServicesContext';
import {usePhotoPicker} from '../../../ui/images/usePhotoPicker';
import type {ReportValues, ValidReportValues} from '../data/localReport';
import {storeReportPhoto} from '../data/reportPhotos';

export function useReportPhotos(
  {
    getValues,
    setValue,
  }: UseFormReturn<ReportValues, unknown, ValidReportValues>,
  localId: string,
) {
  const {platform, jobs} = useServices();
  const pickPhotos = usePhotoPicker();
  const [isAdding, setIsAdding] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function storePhoto(uri: string) {
    const path = await storeReportPhoto(platform, localId, uri);
    setValue('photoPaths', [...getValues('photoPaths'), path]);
  }

  async function addPhotos() {
    const markAsFailed = () => setHasFailed(true);
    const freeCount = MAX_REPORT_PHOTO_COUNT - getValues('photoPaths').length;
    setHasFailed(false);
    const photos = await pickPhotos(freeCount).catch(markAsFailed);
    setIsAdding(true);
    // An older Android gallery ignores the selection limit.
    for (const {uri} of photos?.slice(0, freeCount) ?? [])
      await storePhoto(uri).catch(markAsFailed);
    setIsAdding(false);
  }

  function removePhoto(index: number) {
    const paths = getValues('photoPaths');
    const removedPath = paths[index];
    if (removedPath === undefined) return;
    setValue(
      'photoPaths',
      paths.filter(path => path !== removedPath),
    );
    void jobs.run(() => platform.files.remove(removedPath));
  }

  return {isAdding, hasFailed, addPhotos: () => void addPhotos(), removePhoto};
}
