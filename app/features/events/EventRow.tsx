import {getEventDates} from '@townbell/domain/events/eventDays';
import type {ReactNode} from 'react';

import {Card} from '../../ui/Card';
import {useTextContext} from '../../ui/format/useTextContext';
import {IconText} from '../../ui/IconText';
import {Row, Stack} from '../../ui/Stack';
import {useOpenContent} from '../content/useOpenContent';
import {DateTile} from './DateTile';
import type {EventSummary} from './eventQueries';
import {EventStatusBadge} from './EventStatusBadge';
import {formatEventSummary, formatVenue} from './eventTexts';
import {EventTitle} from './EventTitle';

interface EventRowProps {
  event: EventSummary;
  /** Defaults to opening Event Detail. */
  onPress?: () => void;
  trailing?: ReactNode;
}

/** An event with its date, for a list that has no day headings. */
export function EventRow({event, onPress, trailing}: EventRowProps) {
  const textContext = useTextContext();
  const openContent = useOpenContent();
  const venue = formatVenue(event.placeName, event.venueText);

  return (
    <Card onPress={onPress ?? (() => openContent('event', event.id))}>
      <Row gap="md">
        <DateTile date={getEventDates(event, textContext.timeZone).firstDate} />
        <Stack gap="xxs" fill>
          <EventTitle event={event} />
          <IconText
            icon="time-outline"
            text={formatEventSummary(event, textContext)}
          />
          {venue ? <IconText icon="location-outline" text={venue} /> : null}
          <EventStatusBadge event={event} />
        </Stack>
        {trailing}
      </Row>
    </Card>
  );
}
