import {useWindowDimensions, View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {Badge} from '../../ui/Badge';
import {Card} from '../../ui/Card';
import {useTextContext} from '../../ui/format/useTextContext';
import {IconText} from '../../ui/IconText';
import {Row, Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {useOpenContent} from '../content/useOpenContent';
import type {EventSummary} from './eventQueries';
import {EventStatusBadge} from './EventStatusBadge';
import {formatAgendaTimes, formatVenue} from './eventTexts';
import {EventTitle} from './EventTitle';

const TIME_COLUMN_WIDTH = 60;
/** Above this scale the time column would leave too little width for the title. */
const MAX_COLUMN_FONT_SCALE = 1.3;

/** An event below the heading of `date`. */
export function AgendaRow({event, date}: {event: EventSummary; date: string}) {
  const styles = useStyles();
  const textContext = useTextContext();
  const openContent = useOpenContent();
  const {fontScale} = useWindowDimensions();
  const hasTimeColumn = fontScale <= MAX_COLUMN_FONT_SCALE;
  const {startText, endText, untilText} = formatAgendaTimes(
    event,
    date,
    textContext,
  );
  const venue = formatVenue(event.placeName, event.venueText);

  return (
    <Card onPress={() => openContent('event', event.id)}>
      <Row gap="md" align="stretch">
        {hasTimeColumn && (
          <View style={{width: TIME_COLUMN_WIDTH * fontScale}}>
            <Text variant="bodyStrong">{startText}</Text>
            {endText ? (
              <Text variant="small" color="textSecondary">
                {endText}
              </Text>
            ) : null}
          </View>
        )}
        <View
          style={[styles.accent, event.isCancelled && styles.mutedAccent]}
        />
        <Stack gap="xxs" fill>
          {!hasTimeColumn && (
            <Text variant="smallStrong">
              {endText ? `${startText} – ${endText}` : startText}
            </Text>
          )}
          <EventTitle event={event} />
          {venue ? <IconText icon="location-outline" text={venue} /> : null}
          <Row gap="xs" wrap style={styles.badges}>
            <EventStatusBadge event={event} />
            <Badge label={event.category} />
            {untilText ? (
              <Badge tone="info" icon="calendar-clear" label={untilText} />
            ) : null}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  accent: {width: 3, borderRadius: radius.pill, backgroundColor: colors.brand},
  mutedAccent: {backgroundColor: colors.inputBorder},
  badges: {paddingTop: spacing.xs},
}));
