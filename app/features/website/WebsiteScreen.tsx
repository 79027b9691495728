import type {Municipality} from '@townbell/domain/municipality/municipality';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {useMunicipality} from '../../services/content/useMunicipality';
import {useIsConnected} from '../../services/device/useIsConnected';
import {spacing} from '../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {IconButton} from '../../ui/IconButton';
import {useOpenUrl} from '../../ui/links/useOpenUrl';
import {ProgressBar} from '../../ui/ProgressBar';
import {StackScreen} from '../../ui/screens/StackScreen';
import {useBottomInset} from '../../ui/screens/useBottomInset';
import {EmptyState} from '../../ui/states/EmptyState';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {FirstDownloadScreen} from '../sync/FirstDownloadScreen';
import {useWebsite} from './useWebsite';

function UnavailableWebsite({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isConnected = useIsConnected();
  const cause = isConnected ? 'failure' : 'offline';
  useAnnouncement(t(`website.${cause}.title`));

  return (
    <StackScreen title={t('website.title')}>
      <EmptyState
        icon={isConnected ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t(`website.${cause}.title`)}
        message={t(`website.${cause}.message`)}
        action={
          isConnected
            ? {label: t('common.retry'), onPress: onRetry}
            : {label: t('common.goBack'), onPress: () => navigation.goBack()}
        }
      />
    </StackScreen>
  );
}

function RedirectedWebsite({websiteUrl}: {websiteUrl: string}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <StackScreen title={t('website.title')}>
      <EmptyState
        icon="open-outline"
        title={t('website.redirect.title')}
        message={t('website.redirect.message')}
        action={{
          label: t('website.redirect.action'),
          onPress: () => openUrl(websiteUrl),
        }}
      />
    </StackScreen>
  );
}

function WebsiteBrowser({municipality}: {municipality: Municipality}) {
  const {t} = useTranslation();
  const {components} = usePlatform();
  const navigation = useRootNavigation();
  const isConnected = useIsConnected();
  const bottomInset = useBottomInset();
  const {
    isOpen,
    isRedirected,
    progress,
    canGoBack,
    webViewProps,
    reloadPage,
    retryPage,
  } = useWebsite(municipality.websiteUrl);

  if (isRedirected)
    return <RedirectedWebsite websiteUrl={municipality.websiteUrl} />;
  if (!isOpen) return <UnavailableWebsite onRetry={retryPage} />;
  return (
    <StackScreen
      title={t('website.title')}
      action={
        <>
          {canGoBack && (
            <IconButton
              icon="close"
              accessibilityLabel={t('website.close')}
              onPress={() => navigation.pop()}
            />
          )}
          <IconButton
            icon="refresh"
            accessibilityLabel={t('website.reload')}
            isDisabled={!isConnected}
            onPress={reloadPage}
          />
        </>
      }>
      {!isConnected && (
        <View style={styles.notice}>
          <Banner
            isAlert
            icon="cloud-offline-outline"
            message={t('website.offline.banner')}
          />
        </View>
      )}
      <View style={[styles.page, {marginBottom: bottomInset}]}>
        <components.WebView
          {...webViewProps}
          accessibilityLabel={t('website.pageLabel', {town: municipality.name})}
        />
        {progress < 1 && (
          <View style={styles.progress}>
            <ProgressBar
              progress={progress}
              accessibilityLabel={t('website.loading')}
            />
          </View>
        )}
      </View>
    </StackScreen>
  );
}

export function WebsiteScreen() {
  const {t} = useTranslation();
  const municipality = useMunicipality();

  if (!municipality) return <FirstDownloadScreen title={t('website.title')} />;
  return <WebsiteBrowser municipality={municipality} />;
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
  page: {flex: 1},
  progress: {position: 'absolute', top: 0, left: 0, right: 0},
});
