import {useTranslation} from 'react-i18next';

import {useNow} from '../../services/device/useNow';
import {Badge} from '../../ui/Badge';
import type {EventSummary} from './eventQueries';

/** Renders nothing for an event that takes place later. */
export function EventStatusBadge({event}: {event: EventSummary}) {
  const {t} = useTranslation();
  const now = useNow();

  if (event.isCancelled)
    return (
      <Badge tone="danger" icon="close-circle" label={t('events.cancelled')} />
    );
  if (new Date(event.endsAt) <= now)
    return <Badge icon="checkmark" label={t('events.ended')} />;
  if (event.isAllDay || now < new Date(event.startsAt)) return null;
  return <Badge tone="success" icon="time" label={t('events.started')} />;
}
