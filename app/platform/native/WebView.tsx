import {useImperativeHandle, useRef} from 'react';
import {Platform} from 'react-native';
import {WebView as NativeWebView} from 'react-native-webview';
import type {ShouldStartLoadRequest} from 'react-native-webview/lib/WebViewTypes';

import type {WebViewProps} from '../components';

/** The library hands a URL outside this list to the system, without asking `shouldLoadUrl`. */
const ALL_ORIGINS = ['*'];

export function WebView({
  ref,
  accessibilityLabel,
  source,
  shouldLoadUrl,
  onMessage,
  onProgress,
  onNavigation,
  onError,
}: WebViewProps) {
  const webViewRef = useRef<NativeWebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current?.goBack(),
      reload: () => webViewRef.current?.reload(),
      // The library's own `postMessage` dispatches on `document` on Android.
      postMessage: message =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({data: message})})); true;`,
        ),
    }),
    [],
  );

  function shouldStartLoad({url, isTopFrame}: ShouldStartLoadRequest): boolean {
    // Despite its type, `isTopFrame` is absent on Android.
    const isEmbeddedFrame = Platform.OS === 'ios' && !isTopFrame;
    // iOS also asks about inline HTML, under its base URL.
    const isInlinePage =
      'html' in source && [source.baseUrl, `${source.baseUrl}/`].includes(url);
    return (
      isEmbeddedFrame ||
      url === 'about:blank' ||
      isInlinePage ||
      shouldLoadUrl(url)
    );
  }

  function openInCurrentWindow(url: string): void {
    if (!shouldLoadUrl(url)) return;
    webViewRef.current?.injectJavaScript(
      `window.location.assign(${JSON.stringify(url)}); true;`,
    );
  }

  return (
    <NativeWebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={'url' in source ? {uri: source.url} : source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={event => openInCurrentWindow(event.nativeEvent.targetUrl)}
      // Without a handler, the page gets no bridge to the app.
      onMessage={onMessage && (event => onMessage(event.nativeEvent.data))}
      onLoadProgress={event => onProgress?.(event.nativeEvent.progress)}
      onNavigationStateChange={({url, canGoBack}) =>
        onNavigation?.({url, canGoBack})
      }
      onError={event => {
        // Suppresses the library's own error view.
        event.preventDefault();
        onError();
      }}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      bounces={'url' in source}
      allowsInlineMediaPlayback
    />
  );
}
