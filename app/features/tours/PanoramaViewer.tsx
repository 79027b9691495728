import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {WebViewHandle} from '../../platform/components';
import {usePlatform} from '../../platform/PlatformContext';
import {useIsConnected} from '../../services/device/useIsConnected';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {Spinner} from '../../ui/Spinner';
import {Stack} from '../../ui/Stack';
import {EmptyState} from '../../ui/states/EmptyState';
import {Text} from '../../ui/Text';
import {
  type PanoramaInteractionProps,
  PanoramaWebView,
} from './PanoramaWebView';
import {TurnButtons} from './TurnButtons';
import type {ViewerHotspot, ViewerScene, ViewerTurn} from './viewerMessages';

interface PanoramaViewerProps extends PanoramaInteractionProps {
  /** The media URL of an equirectangular image. */
  imageUrl: string;
  hotspots: readonly ViewerHotspot[];
  /** Shown over the loaded image. */
  hint?: string;
  focus?: ViewerScene['focus'];
}

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** Returns a status that starts again at `loading` whenever `imageUrl` changes. */
function useLoadStatus(imageUrl: string) {
  const [status, setStatus] = useState<LoadStatus>('loading');
  const [statusImageUrl, setStatusImageUrl] = useState(imageUrl);
  if (statusImageUrl !== imageUrl) {
    setStatusImageUrl(imageUrl);
    setStatus('loading');
  }
  return [status, setStatus] as const;
}

/** A 360° image with drag, pinch, turn buttons and hotspots, and its loading, error and offline states. It fills its parent. */
export function PanoramaViewer({
  imageUrl,
  hotspots,
  hint,
  focus,
  ...interactionProps
}: PanoramaViewerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {apiUrl} = usePlatform();
  const isConnected = useIsConnected();
  const [status, setStatus] = useLoadStatus(imageUrl);
  const webViewRef = useRef<WebViewHandle>(null);

  function postTurn(message: ViewerTurn): void {
    webViewRef.current?.postMessage(JSON.stringify(message));
  }

  if (!isConnected && status !== 'loaded') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.availableOnline')}
        message={t('tours.offlineMessage')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('tours.failedTitle')}
        message={t('tours.failedMessage')}
        action={{label: t('common.retry'), onPress: () => setStatus('loading')}}
      />
    );
  }
  return (
    <View style={styles.viewer}>
      <PanoramaWebView
        {...interactionProps}
        webViewRef={webViewRef}
        scene={{imageUrl: apiUrl + imageUrl, hotspots, focus}}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <Stack style={styles.loading}>
            <Spinner size="large" color="onOverlay" />
            <Text variant="smallStrong" color="onOverlay" align="center">
              {t('tours.loading')}
            </Text>
          </Stack>
        </View>
      )}
      {status === 'loaded' && (
        <TurnButtons hint={hint} onTurn={turn => postTurn({turn})} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  viewer: {flex: 1},
  center: {alignItems: 'center', justifyContent: 'center', padding: spacing.xl},
  loading: {
    padding: spacing.xl,
    borderRadius: radius.panel,
    backgroundColor: colors.overlay,
  },
}));
