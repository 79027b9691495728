import {MS_PER_HOUR} from '@townbell/domain/time/durations';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import {InstantField} from '../../ui/forms/InstantField';
import {MenuSection} from '../../ui/MenuSection';
import {SwitchRow} from '../../ui/SwitchRow';
import type {NewsForm} from './newsForm';

const DEFAULT_WARNING_HOURS = 24;

/** Rounds up to a full hour. */
function getDefaultExpiry(now: Date): string {
  const hourCount =
    Math.ceil(now.getTime() / MS_PER_HOUR) + DEFAULT_WARNING_HOURS;
  return new Date(hourCount * MS_PER_HOUR).toISOString();
}

export function WarningFields({form}: {form: NewsForm}) {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const isWarning = useWatch({control: form.control, name: 'isWarning'});

  function setIsWarning(nextIsWarning: boolean) {
    form.setValue('isWarning', nextIsWarning, {shouldDirty: true});
    form.setValue('pushTopic', nextIsWarning ? 'warnings' : 'news');
    form.clearErrors('warningExpiresAt');
    if (!form.getValues('warningExpiresAt'))
      form.setValue('warningExpiresAt', getDefaultExpiry(clock.getNow()));
  }

  return (
    <>
      <MenuSection>
        <SwitchRow
          label={t('newsEditor.warning.label')}
          description={t('newsEditor.warning.hint')}
          value={isWarning}
          onChange={setIsWarning}
        />
      </MenuSection>
      {isWarning && (
        <InstantField
          control={form.control}
          name="warningExpiresAt"
          label={t('portal.fields.warningExpiresAt')}
        />
      )}
    </>
  );
}
