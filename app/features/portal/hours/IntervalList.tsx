import {useTranslation} from 'react-i18next';

import {Button} from '../../../ui/Button';
import {DateTimeButton} from '../../../ui/forms/DateTimeButton';
import {IconButton} from '../../../ui/IconButton';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {
  ALL_DAY_INTERVAL,
  getNextInterval,
  type Interval,
  MAX_DAILY_INTERVAL_COUNT,
} from './hoursEditing';

/** Edits the opening intervals of one day. */
export function IntervalList({
  intervals,
  onChange,
}: {
  intervals: Interval[];
  onChange: (intervals: Interval[]) => void;
}) {
  const {t} = useTranslation();

  function updateInterval(changedIndex: number, change: Partial<Interval>) {
    onChange(
      intervals.map((interval, index) =>
        index === changedIndex ? {...interval, ...change} : interval,
      ),
    );
  }

  return (
    <Stack gap="sm">
      {intervals.map(({opens, closes}, index) => (
        <Stack key={index} gap="xs">
          <Row gap="none">
            <Row gap="xs" wrap fill>
              <DateTimeButton
                mode="time"
                label={t('portal.hours.opens')}
                value={opens}
                onChange={time => updateInterval(index, {opens: time})}
              />
              <DateTimeButton
                mode="time"
                label={t('portal.hours.closes')}
                value={closes}
                onChange={time =>
                  updateInterval(index, {
                    closes: time === '00:00' ? '24:00' : time,
                  })
                }
              />
            </Row>
            <IconButton
              icon="remove-circle-outline"
              color="textSecondary"
              accessibilityLabel={t('portal.hours.removeInterval', {
                opens,
                closes,
              })}
              onPress={() =>
                onChange(
                  intervals.filter(
                    (_interval, keptIndex) => keptIndex !== index,
                  ),
                )
              }
            />
          </Row>
          {closes <= opens && (
            <Text variant="small" color="textSecondary">
              {t('portal.hours.overnight', {closes})}
            </Text>
          )}
        </Stack>
      ))}
      <Row gap="none" justify="space-between" wrap>
        {intervals.length < MAX_DAILY_INTERVAL_COUNT && (
          <Button
            variant="text"
            icon="add"
            label={t('portal.hours.addInterval')}
            onPress={() => onChange([...intervals, getNextInterval(intervals)])}
          />
        )}
        {intervals.length === 0 && (
          <Button
            variant="text"
            label={t('portal.hours.allDay')}
            onPress={() => onChange([ALL_DAY_INTERVAL])}
          />
        )}
      </Row>
    </Stack>
  );
}
