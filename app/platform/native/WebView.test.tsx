import {runInNewContext} from 'node:vm';

import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import type {WebViewHandle, WebViewProps} from '../components';
import {setPlatform} from './testing/setPlatform';
import {WebView} from './WebView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const {createElement, useImperativeHandle} = jest.requireActual('react');
  function NativeWebView({ref, ...props}: {ref: unknown}) {
    useImperativeHandle(ref, () => ({injectJavaScript: mockInjectJavaScript}));
    return createElement('NativeWebView', props);
  }
  return {WebView: NativeWebView};
});

const EXTERNAL_URL = 'https://other.example/';

function renderWebView(props: Partial<WebViewProps> = {}) {
  render(
    <WebView
      accessibilityLabel="Page"
      source={{url: 'https://town.example'}}
      shouldLoadUrl={() => false}
      onError={jest.fn()}
      {...props}
    />,
  );
  return screen.getByLabelText('Page');
}

beforeEach(() => mockInjectJavaScript.mockClear());

it('asks shouldLoadUrl on Android, where a request has no isTopFrame', () => {
  setPlatform('android');

  expect(
    renderWebView().props.onShouldStartLoadWithRequest({url: EXTERNAL_URL}),
  ).toBe(false);
});

it('loads an embedded frame on iOS without asking', () => {
  expect(
    renderWebView().props.onShouldStartLoadWithRequest({
      url: EXTERNAL_URL,
      isTopFrame: false,
    }),
  ).toBe(true);
});

it('loads inline HTML under its base URL without asking', () => {
  const page = renderWebView({
    source: {html: '<p>', baseUrl: 'https://town.example'},
  });

  expect(
    page.props.onShouldStartLoadWithRequest({
      url: 'https://town.example/',
      isTopFrame: true,
    }),
  ).toBe(true);
});

it('does not open a new window that shouldLoadUrl refuses', () => {
  fireEvent(renderWebView(), 'openWindow', {
    nativeEvent: {targetUrl: EXTERNAL_URL},
  });

  expect(mockInjectJavaScript).not.toHaveBeenCalled();
});

it('dispatches a message with quotes unchanged on the window', () => {
  const ref = createRef<WebViewHandle>();
  const dispatchEvent = jest.fn();
  const message = `'"}); \\ \n`;
  renderWebView({ref});

  ref.current!.postMessage(message);
  runInNewContext(mockInjectJavaScript.mock.lastCall[0], {
    window: {dispatchEvent},
    MessageEvent,
  });

  expect(dispatchEvent.mock.lastCall[0].data).toBe(message);
});
