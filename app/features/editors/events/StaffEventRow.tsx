import type {TownEvent} from '@townbell/domain/content/event';
import {getEventDates} from '@townbell/domain/events/eventDays';
import {useTranslation} from 'react-i18next';

import {useTimeZone} from '../../../services/content/useMunicipality';
import {Badge} from '../../../ui/Badge';
import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';
import {RowCard} from '../../../ui/RowCard';
import {Row} from '../../../ui/Stack';

export function StaffEventRow({
  event,
  onPress,
}: {
  event: TownEvent;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const {formatDateRange, formatPeriod} = useFormatter();
  const {firstDate, lastDate} = getEventDates(event, useTimeZone());
  const subtitle = event.isAllDay
    ? joinDetails(
        formatDateRange(firstDate, lastDate),
        t('portal.fields.isAllDay'),
      )
    : formatPeriod(event);

  return (
    <RowCard
      hasChevron
      title={event.title}
      subtitle={subtitle}
      onPress={onPress}>
      <Row gap="xs" wrap>
        {event.isCancelled && (
          <Badge
            tone="danger"
            icon="close-circle"
            label={t('portal.fields.isCancelled')}
          />
        )}
        <Badge label={event.category} />
        {event.seriesId !== null && (
          <Badge
            tone="info"
            icon="repeat"
            label={t('editors.events.repeats')}
          />
        )}
      </Row>
    </RowCard>
  );
}
