import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../styles/tokens';
import {Divider} from './Divider';
import {Panel} from './Panel';
import {Stack} from './Stack';
import {Text} from './Text';

interface MenuSectionProps {
  title?: string;
  footer?: string;
  /** Rows. A conditional row must be left out here, not render null, or it leaves a divider. */
  children: ReactNode;
}

export function MenuSection({title, footer, children}: MenuSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Stack gap="sm">
      {title ? (
        <Text
          variant="smallStrong"
          color="textSecondary"
          headingLevel={2}
          style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Panel gap="none" style={styles.panel}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {footer ? (
        <Text variant="small" color="textSecondary">
          {footer}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: {paddingTop: spacing.sm},
  panel: {paddingVertical: spacing.xxs},
});
