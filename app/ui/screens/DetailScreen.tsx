import {type ReactNode, useState} from 'react';
import {type NativeScrollEvent, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {MIN_TOUCH_TARGET, spacing} from '../../styles/tokens';
import {Stack} from '../Stack';
import {Text} from '../Text';
import {FloatingHeader} from './FloatingHeader';
import {Screen, type ScreenProps} from './Screen';
import {StatusBarScrim} from './StatusBarScrim';
import {useBottomInset} from './useBottomInset';

const HERO_HEIGHT = 230;
const HEADER_HEIGHT = MIN_TOUCH_TARGET + spacing.md;

interface DetailScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  /** Fills the top of the screen, under the status bar: a PhotoCarousel, a GlyphTile or a map. */
  hero?: ReactNode;
  /** Directly below the title, such as badges or a date. */
  subtitle?: ReactNode;
  /** Floating IconButtons. */
  action?: ReactNode;
}

export function DetailScreen({
  title,
  hero,
  subtitle,
  action,
  children,
  bottomBar,
}: DetailScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isContentUnderHeader, setIsContentUnderHeader] = useState(false);
  const heroHeight = hero ? HERO_HEIGHT : HEADER_HEIGHT - spacing.sm;

  function updateHeader({contentOffset}: NativeScrollEvent) {
    setIsContentUnderHeader(
      contentOffset.y > heroHeight + spacing.lg - HEADER_HEIGHT,
    );
  }

  return (
    <Screen bottomBar={bottomBar}>
      <FloatingHeader>{action}</FloatingHeader>
      {isContentUnderHeader ? (
        <View
          style={[styles.headerBar, {height: insets.top + HEADER_HEIGHT}]}
        />
      ) : (
        <StatusBarScrim />
      )}
      <ScrollView
        onScroll={event => updateHeader(event.nativeEvent)}
        scrollEventThrottle={32}
        contentContainerStyle={{
          paddingBottom: spacing.xl + (bottomBar ? 0 : bottomInset),
        }}>
        <View style={{height: insets.top + heroHeight}}>{hero}</View>
        <Stack gutter style={styles.content}>
          <Stack gap="sm">
            <Text variant="largeTitle">{title}</Text>
            {subtitle}
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  headerBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
    boxShadow: shadows.card,
  },
  content: {paddingTop: spacing.lg},
}));
