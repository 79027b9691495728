import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type {WebViewProps} from '../../../app/platform/components';
import {usePlatform} from '../../../app/platform/PlatformContext';
import {
  type BridgeEvent,
  loadFrameAttributes,
  type WebViewSource,
} from './webViewDocument';

const STARTED_PROGRESS = 0.1;

function FrameHistory({ref, source, ...props}: WebViewProps) {
  const {connectivity} = usePlatform();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [history, setHistory] = useState<WebViewSource[]>([source]);
  const [frame, setFrame] = useState<{key: string; attributes: object}>();

  useImperativeHandle(
    ref,
    () => ({
      goBack: () =>
        setHistory(entries =>
          entries.length > 1 ? entries.slice(0, -1) : entries,
        ),
      reload: () => setHistory(entries => [...entries]),
      postMessage: message =>
        frameRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const entry = history.at(-1);
    if (!entry) return;
    if ('url' in entry && !connectivity.isConnected()) {
      getProps().onError();
      return;
    }
    let isCurrent = true;
    getProps().onProgress?.(STARTED_PROGRESS);
    loadFrameAttributes(entry).then(
      attributes => {
        if (!isCurrent) return;
        setFrame({key: crypto.randomUUID(), attributes});
        getProps().onNavigation?.({
          url: 'url' in entry ? entry.url : entry.baseUrl,
          canGoBack: history.length > 1,
        });
      },
      () => {
        if (isCurrent) getProps().onError();
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [history, connectivity]);

  useEffect(() => {
    function handleBridgeEvent({
      source: sender,
      data,
    }: MessageEvent<BridgeEvent>) {
      if (sender !== frameRef.current?.contentWindow) return;
      if (data.kind === 'message') getProps().onMessage?.(data.message);
      else if (getProps().shouldLoadUrl(data.url))
        setHistory(entries => [...entries, {url: data.url}]);
    }
    window.addEventListener('message', handleBridgeEvent);
    return () => window.removeEventListener('message', handleBridgeEvent);
  }, []);

  if (!frame) return null;
  return (
    <iframe
      key={frame.key}
      ref={frameRef}
      className="fill"
      title={props.accessibilityLabel}
      onLoad={() => props.onProgress?.(1)}
      {...frame.attributes}
    />
  );
}

/** Stands in for the web view with an iframe. A new `source` starts a new history. */
export function FrameWebView(props: WebViewProps) {
  return <FrameHistory key={JSON.stringify(props.source)} {...props} />;
}
