import {getWeekday} from '@townbell/domain/time/calendarDate';
import {View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {useFormatter} from '../../ui/format/useFormatter';
import {Text} from '../../ui/Text';

/** Decorative: the row beside it states the date. */
export function DateTile({date}: {date: string}) {
  const styles = useStyles();
  const {formatWeekday} = useFormatter();

  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="captionStrong" color="primary" style={styles.weekday}>
        {formatWeekday(getWeekday(date), 'short')}
      </Text>
      <Text variant="title" color="primary" headingLevel={null}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  tile: {
    minWidth: 56,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.image,
    backgroundColor: colors.primaryContainer,
  },
  weekday: {textTransform: 'uppercase'},
}));
