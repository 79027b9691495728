import {StyleSheet} from 'react-native';

import {spacing} from '../styles/tokens';
import type {Action} from './action';
import {Button} from './Button';
import {Row} from './Stack';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge. */
  detail?: string;
  action?: Action;
}

export function SectionHeader({title, detail, action}: SectionHeaderProps) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text variant="heading">{title}</Text>
      {detail ? (
        <Text variant="small" color="textSecondary" align="right">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Button
          variant="text"
          accessibilityLabel={`${action.label}: ${title}`}
          style={styles.action}
          {...action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.xs},
  // The touch target overlaps the gaps, so that headers with and without an action are equally high.
  action: {marginVertical: -spacing.md},
});
