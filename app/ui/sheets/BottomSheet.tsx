import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeIn, FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {spacing, TRANSITION_DURATION_MS} from '../../styles/tokens';
import {IconButton} from '../IconButton';
import {BottomBarHeightContext} from '../screens/useBottomInset';
import {Row} from '../Stack';
import {Text} from '../Text';
import {HiddenContentContext} from './HiddenContentContext';
import {useOpenModal} from './openModals';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** iOS calls it once the sheet has left the screen. Android never does. */
  onDismiss?: () => void;
  children: ReactNode;
  /** Gives the children the full height and no padding, for a list or a map that scrolls by itself. */
  isFullHeight?: boolean;
  /** Gives the sheet the screen's background, from which cards stand out. */
  hasCards?: boolean;
}

/** Reanimated skips the entering animations when the system asks for reduced motion. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  children,
  isFullHeight = false,
  hasCards = isFullHeight,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isContentHidden = useContext(HiddenContentContext);
  const isOpen = isVisible && !isContentHidden;
  useOpenModal(isOpen, onClose);
  // Only a mounted Modal reports its dismissal.
  if (!isOpen && !onDismiss) return null;

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={{
            flexGrow: isFullHeight ? 0 : 1,
            minHeight: insets.top + spacing.sm,
          }}
        />
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            hasCards && styles.cardBackground,
          ]}>
          <Row style={styles.header}>
            <Text variant="heading" fill style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {isFullHeight ? (
            // The sheet covers the tab bar and the bottom bar, so its content must clear the inset itself.
            <TabBarLayoutContext value={undefined}>
              <BottomBarHeightContext value={null}>
                <View style={styles.fill}>{children}</View>
              </BottomBarHeightContext>
            </TabBarLayoutContext>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                {paddingBottom: insets.bottom + spacing.lg},
              ]}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  fill: {flex: 1},
  backdrop: {backgroundColor: colors.backdrop},
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  cardBackground: {backgroundColor: colors.background},
  header: {
    paddingTop: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: {paddingVertical: spacing.sm},
  content: {gap: spacing.md, paddingHorizontal: spacing.gutter},
}));
