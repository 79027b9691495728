import {getLastOfferDate} from '@townbell/domain/offers/offerPeriod';
import {getTownTime} from '@townbell/domain/time/townTime';
import type {Period} from '@townbell/domain/validation/period';
import {useTranslation} from 'react-i18next';

import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useFormatter} from '../../ui/format/useFormatter';

/** Returns "Until 18 May" or "Today until 18:00" during the period, and its dates before and after it. */
export function useValidityLabel({startsAt, endsAt}: Period): string {
  const {t} = useTranslation();
  const {formatDate, formatDateRange, formatTime} = useFormatter();
  const timeZone = useTimeZone();
  const now = useNow();
  const lastDate = getLastOfferDate(endsAt, timeZone);

  if (now < new Date(startsAt) || now >= new Date(endsAt))
    return formatDateRange(startsAt, lastDate);
  if (lastDate !== getTownTime(now, timeZone).date)
    return t('offers.untilDate', {date: formatDate(lastDate)});
  const endTime = formatTime(endsAt);
  return t('offers.untilTime', {time: endTime === '00:00' ? '24:00' : endTime});
}
