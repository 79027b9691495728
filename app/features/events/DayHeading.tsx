import {getWeekday} from '@townbell/domain/time/calendarDate';

import {useFormatter} from '../../ui/format/useFormatter';
import {SectionHeader} from '../../ui/SectionHeader';

export function DayHeading({date}: {date: string}) {
  const formatter = useFormatter();
  const relativeName = formatter.getRelativeDayName(date);

  if (relativeName)
    return (
      <SectionHeader
        title={relativeName}
        detail={formatter.formatWeekdayDate(date)}
      />
    );
  return (
    <SectionHeader
      title={formatter.formatWeekday(getWeekday(date))}
      detail={formatter.formatDate(date)}
    />
  );
}
