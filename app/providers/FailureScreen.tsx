import {useContext, useEffect, useMemo} from 'react';
import {View} from 'react-native';

import {createI18n} from '../locales/createI18n';
import {resolveLocale} from '../locales/resolveLocale';
import type {PlatformServices} from '../platform/PlatformServices';
import {ServicesContext} from '../services/ServicesContext';
import {createThemedStyles} from '../styles/createThemedStyles';
import {EmptyState} from '../ui/states/EmptyState';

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
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t(`failure.${cause}.title`)}
        message={t(`failure.${cause}.message`)}
        action={{label: t('failure.retry'), onPress: onRetry}}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
