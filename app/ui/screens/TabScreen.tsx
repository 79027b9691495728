import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Row, Stack} from '../Stack';
import {Text} from '../Text';
import {Screen, type ScreenProps} from './Screen';

/** The header does not scroll, so its title scales less than other text. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface TabScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  /** A secondary line above the title. */
  overline?: string;
  action?: ReactNode;
}

export function TabScreen({
  title,
  overline,
  action,
  ...screenProps
}: TabScreenProps) {
  const header = (
    <Row gutter justify="space-between" style={styles.header}>
      <Stack gap="none" style={styles.titles}>
        {overline ? (
          <Text
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant="largeTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
      </Stack>
      {action}
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingTop: spacing.sm, paddingBottom: spacing.xs},
  titles: {flexShrink: 1},
});
