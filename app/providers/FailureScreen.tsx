import {useContext, useEffect, useMemo} from 'react';
import {ScrollView} from 'react-native';

import {createI18n} from '../locales/createI18n';
import {resolveLocale} from '../locales/resolveLocale';
import type {PlatformServices} from '../platform/PlatformServices';
import {ServicesContext} from '../services/ServicesContext';
import {createThemedStyles} from '../styles/createThemedStyles';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface FailureScreenProps {
  cause: 'startUp' | 'screen';
  platform: PlatformServices;
  onRetry: () => void;
}

/** Needs no provider, because a failed start has none. */
export function FailureScreen({cause, platform, onRetry}: FailureScreenProps) {
  const styles = useStyles();
  const services = useContext(ServicesContext);
  const {t} = useMemo(
    () =>
      services?.i18n ??
      createI18n(resolveLocale(platform.device.getLanguageTags())),
    [services, platform],
  );

  useEffect(() => {
    void platform.lifecycle.hideSplashScreen();
  }, [platform]);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Text variant="title" align="center">
        {t(`failure.${cause}.title`)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`failure.${cause}.message`)}
      </Text>
      <Touchable onPress={onRetry}>
        <Text color="primary">{t('failure.retry')}</Text>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors, spacing}) => ({
  screen: {backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
}));
