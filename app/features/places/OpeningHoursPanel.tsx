import {hasKnownHours} from '@townbell/domain/hours/dailyHours';
import type {
  HoursException,
  OpeningSchedule,
} from '@townbell/domain/hours/openingHours';
import {getWeekday} from '@townbell/domain/time/calendarDate';
import {getTownTime} from '@townbell/domain/time/townTime';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {spacing} from '../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {joinDetails} from '../../ui/format/joinDetails';
import {useFormatter} from '../../ui/format/useFormatter';
import {Panel} from '../../ui/Panel';
import {Row} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {
  type DayHours,
  getUpcomingExceptions,
  getWeekHours,
  isAllDay,
} from './hoursOverview';

/** Renders nothing for a place without hours, whose badge says that they are unknown. */
export function OpeningHoursPanel({place}: {place: OpeningSchedule}) {
  const {t} = useTranslation();
  const today = getTownTime(useNow(), useTimeZone()).date;
  const days = hasKnownHours(place) ? getWeekHours(place, today) : [];
  const exceptions = getUpcomingExceptions(place, today);
  if (days.length === 0 && exceptions.length === 0) return null;

  return (
    <Panel title={t('places.hours.title')}>
      {days.map(day => (
        <DayRow key={day.date} day={day} isToday={day.date === today} />
      ))}
      {exceptions.map(exception => (
        <ExceptionNotice
          key={`${exception.startDate}/${exception.endDate}`}
          exception={exception}
        />
      ))}
    </Panel>
  );
}

function DayRow({day, isToday}: {day: DayHours; isToday: boolean}) {
  const {t} = useTranslation();
  const {formatWeekday, formatDate} = useFormatter();
  const variant = isToday ? 'bodyStrong' : 'body';
  const intervalLabels = day.intervals.map(interval =>
    isAllDay(interval)
      ? t('places.hours.allDay')
      : `${interval.opens} – ${interval.closes}`,
  );

  return (
    <Row accessible wrap gap="none" align="flex-start" justify="space-between">
      <Row align="baseline" style={styles.weekday}>
        <Text variant={variant}>{formatWeekday(getWeekday(day.date))}</Text>
        {day.isException && (
          <Text variant="caption" color="info">
            {formatDate(day.date)}
          </Text>
        )}
      </Row>
      <Text
        variant={variant}
        color={intervalLabels.length > 0 || isToday ? 'text' : 'textSecondary'}
        align="right"
        style={styles.intervals}>
        {intervalLabels.join('\n') || t('places.status.closed')}
      </Text>
    </Row>
  );
}

function ExceptionNotice({exception}: {exception: HoursException}) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatter();
  const isClosure = exception.hours.length === 0;

  return (
    <Banner
      tone={isClosure ? 'warning' : 'info'}
      icon="calendar-outline"
      title={formatDateRange(exception.startDate, exception.endDate)}
      message={joinDetails(
        t(isClosure ? 'places.status.closed' : 'places.hours.special'),
        exception.note,
      )}
    />
  );
}

const styles = StyleSheet.create({
  weekday: {paddingRight: spacing.sm},
  intervals: {flexGrow: 1, fontVariant: ['tabular-nums']},
});
