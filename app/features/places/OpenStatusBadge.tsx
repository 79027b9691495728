import {getNextOpening} from '@townbell/domain/hours/dailyHours';
import type {OpeningSchedule} from '@townbell/domain/hours/openingHours';
import {getOpenStatus} from '@townbell/domain/hours/openStatus';
import {getTownTime} from '@townbell/domain/time/townTime';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {Badge} from '../../ui/Badge';
import {useFormatter} from '../../ui/format/useFormatter';
import {Row} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {getOpeningLabel} from './getOpeningLabel';

const STATE_APPEARANCES = {
  open: {tone: 'success', icon: 'checkmark-circle'},
  closingSoon: {tone: 'warning', icon: 'time'},
  closed: {tone: 'danger', icon: 'close-circle'},
  unknown: {tone: 'neutral', icon: 'help-circle-outline'},
} as const;

/** Refreshes on each full minute. A closed place also says when it next opens. */
export function OpenStatusBadge({place}: {place: OpeningSchedule}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const timeZone = useTimeZone();
  const {status, nextOpening} = useMemo(() => {
    const openStatus = getOpenStatus(place, now, timeZone);
    return {
      status: openStatus,
      nextOpening:
        openStatus.state === 'closed'
          ? getNextOpening(place, now, timeZone)
          : null,
    };
  }, [place, now, timeZone]);
  const label =
    status.state === 'closingSoon'
      ? t('places.closesIn', {minutes: status.remainingMinutes})
      : t(`places.status.${status.state}`);

  return (
    <Row wrap gap="xs" style={styles.row}>
      <Badge label={label} {...STATE_APPEARANCES[status.state]} />
      {nextOpening && (
        <Text variant="caption" color="textSecondary">
          {getOpeningLabel(
            nextOpening,
            getTownTime(now, timeZone).date,
            formatter,
            t,
          )}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({row: {maxWidth: '100%'}});
