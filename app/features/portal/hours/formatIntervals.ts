import type {TFunction} from 'i18next';

import {isSameValue} from '../changedFields';
import {ALL_DAY_INTERVAL, type Interval} from './hoursEditing';

export function formatIntervals(
  intervals: readonly Interval[],
  t: TFunction,
): string {
  if (intervals.length === 0) return t('portal.hours.closed');
  if (isSameValue(intervals, [ALL_DAY_INTERVAL]))
    return t('portal.hours.allDay');
  return intervals.map(({opens, closes}) => `${opens}–${closes}`).join('\n');
}
