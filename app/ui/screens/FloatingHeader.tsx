import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../styles/tokens';
import {Row} from '../Stack';
import {BackButton} from './BackButton';

interface FloatingHeaderProps {
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Floating buttons at the trailing edge. */
  children?: ReactNode;
}

/** Lies over a photo, a map or the camera image, below the status bar. */
export function FloatingHeader({
  leading = <BackButton variant="floating" />,
  children,
}: FloatingHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <Row
      gutter
      justify="space-between"
      style={[styles.header, {top: insets.top + spacing.xs}]}>
      {leading}
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 2,
    pointerEvents: 'box-none',
  },
  actions: {flexShrink: 1},
});
