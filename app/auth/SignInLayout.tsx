import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {spacing} from '../styles/tokens';
import {Banner} from '../ui/Banner';
import {SubmitBar, type SubmitBarProps} from '../ui/forms/SubmitBar';
import {GlyphTile} from '../ui/GlyphTile';
import type {IconName} from '../ui/Icon';
import {FormContent} from '../ui/screens/FormContent';
import {StackScreen} from '../ui/screens/StackScreen';
import {Stack} from '../ui/Stack';
import {Text} from '../ui/Text';

/** Above this scale, the icon would push the field out of view. */
const MAX_GLYPH_FONT_SCALE = 1.3;

interface SignInLayoutProps extends SubmitBarProps {
  icon: IconName;
  title: string;
  message: string;
  /** Replaces the icon and `message`, which keeps the field in view on a small phone. */
  expiryMessage?: string;
  children: ReactNode;
}

export function SignInLayout({
  icon,
  title,
  message,
  expiryMessage,
  children,
  ...submitBarProps
}: SignInLayoutProps) {
  const {t} = useTranslation();
  // Every portal screen in the stack shows sign-in, and only the top one should announce it.
  const isFocused = useIsFocused();
  const {fontScale} = useWindowDimensions();

  return (
    <StackScreen bottomBar={<SubmitBar {...submitBarProps} />}>
      <FormContent>
        {!expiryMessage && fontScale <= MAX_GLYPH_FONT_SCALE && (
          <GlyphTile icon={icon} size={88} isRound style={styles.glyph} />
        )}
        <Stack gap="sm" style={styles.texts}>
          <Text variant="largeTitle" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {!expiryMessage && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </Stack>
        {expiryMessage ? (
          <Banner
            isAlert={isFocused}
            tone="warning"
            icon="time-outline"
            title={t('auth.expired.title')}
            message={expiryMessage}
          />
        ) : null}
        {children}
      </FormContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  glyph: {alignSelf: 'center'},
  texts: {paddingBottom: spacing.sm},
});
