import type {ComponentType, ReactNode, Ref} from 'react';

import type {MapViewProps} from './map';

/** The rear camera's live image. It fills its parent. */
export interface CameraPreviewProps {
  isActive: boolean;
  onError: () => void;
}

export interface WebViewHandle {
  goBack(): void;
  reload(): void;
  /** Dispatches a `message` event on the page's `window`. */
  postMessage(message: string): void;
}

/** The web view fills its parent. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  accessibilityLabel: string;
  source: {url: string} | {html: string; baseUrl: string};
  /** Decides each top-level navigation, including a request for a new window. */
  shouldLoadUrl: (url: string) => boolean;
  /** Receives the argument of the page's `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
  onNavigation?: (state: {url: string; canGoBack: boolean}) => void;
  /** The page failed to load, or its render process ended. */
  onError: () => void;
}

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A full-screen modal with paging and zoom, visible while it is mounted. */
export interface ImageViewerProps {
  images: ImageSource[];
  initialIndex: number;
  renderHeader: (imageIndex: number) => ReactNode;
  /** The download of an image with headers failed. */
  onError: () => void;
  onClose: () => void;
}

/** The system's picker dialog, visible while it is mounted. It has no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, by `mode`. */
  value: string;
  locale: string;
  labels: {title: string; confirm: string; cancel: string};
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PlatformComponents {
  MapView: ComponentType<MapViewProps>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  WebView: ComponentType<WebViewProps>;
  ImageViewer: ComponentType<ImageViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
