import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import type {Tone} from '../../styles/colors';
import {spacing} from '../../styles/tokens';
import type {Action} from '../action';
import {Button} from '../Button';
import {GlyphTile} from '../GlyphTile';
import type {IconName} from '../Icon';
import {Stack} from '../Stack';
import {Text} from '../Text';
import {TownIllustration} from './TownIllustration';

/** Below this height, the full-size icon would push the action out of view on a screen with filters and a bottom bar. */
const COMPACT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without it, the town illustration is shown. */
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  /** Use `tinted` when the screen has a filled button of its own. */
  actionVariant?: 'filled' | 'tinted';
  /** Below the message, such as a progress line. */
  children?: ReactNode;
}

/** Centres itself in the remaining space, and scrolls when large text does not fit. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  actionVariant,
  children,
}: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <Stack gap={isCompact ? 'lg' : 'xl'} align="center" style={styles.column}>
        {icon ? (
          <GlyphTile
            icon={icon}
            tone={tone}
            size={isCompact ? 64 : 104}
            isRound
          />
        ) : (
          <TownIllustration />
        )}
        <Stack gap="sm">
          <Text variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Stack>
        {children}
        {action && (
          <Button {...action} variant={actionVariant} style={styles.action} />
        )}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  column: {width: '100%', maxWidth: 320},
  action: {alignSelf: 'stretch'},
});
