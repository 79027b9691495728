import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../ui/Banner';
import {SubmitBar, type SubmitBarProps} from '../ui/forms/SubmitBar';
import {GlyphTile} from '../ui/GlyphTile';
import type {IconName} from '../ui/Icon';
import {FormContent} from '../ui/screens/FormContent';
import {StackScreen} from '../ui/screens/StackScreen';
import {Stack} from '../ui/Stack';
import {Text} from '../ui/Text';
import type {SessionKind} from './sessionSlice';
import {useSessionStatus} from './useSessionStatus';

interface SignInLayoutProps extends SubmitBarProps {
  kind: SessionKind;
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInLayout({
  kind,
  icon,
  title,
  message,
  children,
  ...submitBarProps
}: SignInLayoutProps) {
  const {t} = useTranslation();
  const isExpired = useSessionStatus(kind) === 'expired';
  // Every portal screen in the stack shows sign-in, and only the top one should announce it.
  const isFocused = useIsFocused();

  return (
    <StackScreen bottomBar={<SubmitBar {...submitBarProps} />}>
      <FormContent>
        <Stack gap="lg" align="center">
          <GlyphTile icon={icon} size={88} isRound />
          <Stack gap="sm">
            <Text variant="largeTitle" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </Stack>
        </Stack>
        {isExpired && (
          <Banner
            isAlert={isFocused}
            tone="warning"
            icon="time-outline"
            title={t('auth.expired.title')}
            message={t(`auth.expired.${kind}`)}
          />
        )}
        {children}
      </FormContent>
    </StackScreen>
  );
}
