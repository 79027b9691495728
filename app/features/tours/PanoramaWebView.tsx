import {type RefObject, useEffect, useMemo, useState} from 'react';

import type {WebViewHandle} from '../../platform/components';
import {usePlatform} from '../../platform/PlatformContext';
import {VIEWER_DOCUMENT} from './viewerDocument';
import {
  type PanoramaDirection,
  viewerEventSchema,
  type ViewerScene,
} from './viewerMessages';

export interface PanoramaInteractionProps {
  accessibilityLabel: string;
  /** Receives an index of `hotspots`. */
  onHotspotPress?: (index: number) => void;
  /** A tap beside the hotspots, in whole degrees. */
  onPress?: (direction: PanoramaDirection) => void;
}

interface PanoramaWebViewProps extends PanoramaInteractionProps {
  webViewRef: RefObject<WebViewHandle | null>;
  scene: ViewerScene;
  onLoad: () => void;
  onError: () => void;
}

/** Exchanges messages with the viewer's page. */
export function PanoramaWebView({
  webViewRef,
  scene,
  accessibilityLabel,
  onHotspotPress,
  onPress,
  onLoad,
  onError,
}: PanoramaWebViewProps) {
  const {apiUrl, components} = usePlatform();
  const [isReady, setIsReady] = useState(false);
  // WebGL accepts only images of the page's own origin.
  const source = useMemo(
    () => ({html: VIEWER_DOCUMENT, baseUrl: apiUrl}),
    [apiUrl],
  );
  const sceneMessage = JSON.stringify(scene);

  useEffect(() => {
    if (isReady) webViewRef.current?.postMessage(sceneMessage);
  }, [isReady, sceneMessage, webViewRef]);

  function handleMessage(message: string): void {
    const event = viewerEventSchema.parse(JSON.parse(message));
    if ('imageUrl' in event && event.imageUrl !== scene.imageUrl) return;
    switch (event.type) {
      case 'ready':
        setIsReady(true);
        break;
      case 'load':
        onLoad();
        break;
      case 'error':
        onError();
        break;
      case 'hotspotPress':
        onHotspotPress?.(event.index);
        break;
      case 'press':
        onPress?.({
          yaw: Math.round(event.yaw),
          pitch: Math.round(event.pitch),
        });
    }
  }

  return (
    <components.WebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={source}
      shouldLoadUrl={() => false}
      onMessage={handleMessage}
      onError={onError}
    />
  );
}
