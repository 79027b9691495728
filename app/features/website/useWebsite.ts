import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {WebViewHandle, WebViewProps} from '../../platform/components';
import {usePlatform} from '../../platform/PlatformContext';
import {useOpenUrl} from '../../ui/links/useOpenUrl';
import {showToast} from '../../ui/showToast';
import {getLinkPolicy} from './linkPolicy';

/** A failure unmounts the web view, whose process may have ended. A retry or a reconnection opens its last page. */
export function useWebsite(websiteUrl: string) {
  const {t} = useTranslation();
  const {connectivity} = usePlatform();
  const navigation = useRootNavigation();
  const openUrl = useOpenUrl();
  const webViewRef = useRef<WebViewHandle>(null);
  const [isOpen, setIsOpen] = useState(() => connectivity.isConnected());
  const [source, setSource] = useState({url: websiteUrl});
  const [page, setPage] = useState({url: websiteUrl, canGoBack: false});
  const [progress, setProgress] = useState(0);
  const [isRedirected, setIsRedirected] = useState(false);
  const hasLoadedRef = useRef(false);

  useEffect(
    () =>
      connectivity.subscribe(isConnected => {
        if (isConnected) setIsOpen(true);
      }),
    [connectivity],
  );

  // The header's button and Android Back both dispatch GO_BACK. Any other action leaves the screen.
  usePreventRemove(page.canGoBack, ({data: {action}}) => {
    if (action.type === 'GO_BACK') webViewRef.current?.goBack();
    else navigation.dispatch(action);
  });

  const webViewProps: Omit<WebViewProps, 'accessibilityLabel'> = {
    ref: webViewRef,
    source,
    shouldLoadUrl(url) {
      const policy = getLinkPolicy(url, websiteUrl);
      if (policy === 'external') openUrl(url);
      // The web view stays blank when its first page redirects to another site.
      if (policy === 'external' && !hasLoadedRef.current) setIsRedirected(true);
      if (policy === 'blocked') showToast(t('website.blockedLink'), 'error');
      return policy === 'internal';
    },
    onProgress(nextProgress) {
      if (nextProgress === 1) hasLoadedRef.current = true;
      setProgress(nextProgress);
    },
    onNavigation: setPage,
    onError() {
      const url =
        getLinkPolicy(page.url, websiteUrl) === 'internal'
          ? page.url
          : websiteUrl;
      setIsOpen(false);
      setSource({url});
      setPage({url, canGoBack: false});
      setProgress(0);
    },
  };

  return {
    isOpen,
    isRedirected,
    progress,
    canGoBack: page.canGoBack,
    webViewProps,
    reloadPage: () => webViewRef.current?.reload(),
    retryPage: () => setIsOpen(true),
  };
}
