import {StyleSheet} from 'react-native';

import {radius} from '../styles/tokens';
import {Card, type CardProps} from './Card';
import {Text} from './Text';

interface PanelProps extends Omit<CardProps, 'onPress' | 'accessibilityLabel'> {
  title?: string;
}

/** A section of a detail screen. */
export function Panel({title, children, style, ...cardProps}: PanelProps) {
  return (
    <Card padding="lg" {...cardProps} style={[styles.panel, style]}>
      {title ? <Text variant="heading">{title}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({panel: {borderRadius: radius.panel}});
