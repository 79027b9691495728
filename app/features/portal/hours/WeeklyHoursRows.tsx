import type {OpeningHours} from '@townbell/domain/hours/openingHours';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../ui/Chip';
import {ChipGroup} from '../../../ui/ChipGroup';
import {Divider} from '../../../ui/Divider';
import {useFormatter} from '../../../ui/format/useFormatter';
import {showToast} from '../../../ui/showToast';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {ExpandableRow} from '../ExpandableRow';
import {formatIntervals} from './formatIntervals';
import {getIntervals, setIntervals, WEEKDAYS, WORKDAYS} from './hoursEditing';
import {IntervalList} from './IntervalList';

/** One row for each weekday. An expanded row edits its intervals and copies them to other days. */
export function WeeklyHoursRows({
  hours,
  onChange,
}: {
  hours: OpeningHours[];
  onChange: (hours: OpeningHours[]) => void;
}) {
  const {t} = useTranslation();
  const {formatWeekday} = useFormatter();
  const [expandedWeekday, setExpandedWeekday] = useState<number | null>(null);

  function renderCopyActions(weekday: number) {
    const nextWeekday = (weekday % WEEKDAYS.length) + 1;
    const targets = [
      {label: formatWeekday(nextWeekday), weekdays: [nextWeekday]},
      {label: t('portal.hours.workdays'), weekdays: WORKDAYS},
      {label: t('portal.hours.everyDay'), weekdays: WEEKDAYS},
    ];
    return (
      <Stack gap="sm">
        <Text variant="small" color="textSecondary">
          {t('portal.hours.copyTo')}
        </Text>
        <ChipGroup accessibilityLabel={t('portal.hours.copyTo')}>
          {targets.map(({label, weekdays}) => (
            <Chip
              key={label}
              isSelected
              role="button"
              variant="input"
              label={label}
              onPress={() => {
                onChange(
                  setIntervals(hours, weekdays, getIntervals(hours, weekday)),
                );
                setExpandedWeekday(weekdays.length === 1 ? nextWeekday : null);
                showToast(t('portal.hours.copied', {days: label}), 'info');
              }}
            />
          ))}
        </ChipGroup>
      </Stack>
    );
  }

  return (
    <View>
      {WEEKDAYS.map(weekday => {
        const intervals = getIntervals(hours, weekday);
        return (
          <View key={weekday}>
            {weekday > 1 && <Divider />}
            <ExpandableRow
              label={formatWeekday(weekday)}
              value={
                hours.length > 0 ? formatIntervals(intervals, t) : undefined
              }
              isExpanded={weekday === expandedWeekday}
              onToggle={() =>
                setExpandedWeekday(weekday === expandedWeekday ? null : weekday)
              }>
              <IntervalList
                intervals={intervals}
                onChange={nextIntervals =>
                  onChange(setIntervals(hours, [weekday], nextIntervals))
                }
              />
              {intervals.length > 0 && renderCopyActions(weekday)}
            </ExpandableRow>
          </View>
        );
      })}
    </View>
  );
}
