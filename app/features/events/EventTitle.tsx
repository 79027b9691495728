import {StyleSheet} from 'react-native';

import {Text} from '../../ui/Text';
import type {EventSummary} from './eventQueries';

export function EventTitle({event}: {event: EventSummary}) {
  return (
    <Text
      variant="bodyStrong"
      color={event.isCancelled ? 'textSecondary' : 'text'}
      numberOfLines={3}
      style={event.isCancelled && styles.cancelled}>
      {event.title}
    </Text>
  );
}

const styles = StyleSheet.create({
  cancelled: {textDecorationLine: 'line-through'},
});
