import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_TARGET, spacing} from '../../styles/tokens';
import {Row} from '../Stack';
import {Text} from '../Text';
import {BackButton} from './BackButton';
import {Screen, type ScreenProps} from './Screen';

export interface StackScreenProps extends Omit<ScreenProps, 'header'> {
  title?: string;
  /** One or two IconButtons. */
  action?: ReactNode;
}

export function StackScreen({title, action, ...screenProps}: StackScreenProps) {
  const header = (
    <Row gap="none" style={styles.header}>
      <Row style={styles.side}>
        <BackButton />
      </Row>
      {title ? (
        <Text
          variant="heading"
          headingLevel={1}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Row gap="none" justify="flex-end" style={styles.side}>
        {action ?? <View style={styles.spacer} />}
      </Row>
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {minHeight: 56, paddingHorizontal: spacing.xxs},
  title: {minWidth: 0},
  side: {flexGrow: 1, minWidth: MIN_TOUCH_TARGET},
  // Balances the back button, so that the title is centred.
  spacer: {width: MIN_TOUCH_TARGET},
});
