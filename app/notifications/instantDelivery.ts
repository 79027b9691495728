import type {CoreServices} from '../services/appServices';

/** Controls Android's foreground service, which keeps the push connection open while the app is not visible. */
export function createInstantDelivery({platform, i18n}: CoreServices) {
  const service = platform.notifications.foregroundService;
  /** The language of the service's notification, or null while the service is stopped. */
  let runningLanguage: string | null = null;

  return {
    /** Resolves to whether the service is running. Calls must not overlap. */
    async update({
      isRequired,
      isAppVisible,
    }: {
      isRequired: boolean;
      isAppVisible: boolean;
    }): Promise<boolean> {
      if (!service) return false;
      const {t, language} = i18n;
      if (!isRequired && runningLanguage !== null) {
        await service.stop();
        runningLanguage = null;
      }
      // Android lets only a visible app start the service. After a refusal, the next update tries again.
      if (isRequired && isAppVisible && runningLanguage !== language) {
        runningLanguage = await service
          .start({
            channelName: t('notifications.instantDelivery.label'),
            title: t('notifications.instantDelivery.serviceTitle'),
            body: t('notifications.instantDelivery.serviceBody'),
          })
          .then(
            () => language,
            () => runningLanguage,
          );
      }
      return runningLanguage !== null;
    },
  };
}
