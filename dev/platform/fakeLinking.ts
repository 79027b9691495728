import type {ExternalLinks} from '../../app/platform/integrations';
import type {Unsubscribe} from '../../app/platform/subscription';
import {createEmitter} from '../../app/services/emitter';

export interface FakeLinking extends ExternalLinks {
  openedUrls: string[];
  sharedTexts: string[];
  /** Makes `openUrl` reject each URL that starts with `prefix`, such as `tel:`. */
  removeHandler(prefix: string): void;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  subscribeToSharedTexts(listener: (text: string) => void): Unsubscribe;
}

export function createFakeLinking(): FakeLinking {
  const urls = createEmitter<string>();
  const openedUrls: string[] = [];
  const texts = createEmitter<string>();
  const sharedTexts: string[] = [];
  const unhandledPrefixes: string[] = [];

  return {
    openUrl(url) {
      if (unhandledPrefixes.some(prefix => url.startsWith(prefix))) {
        return Promise.reject(new Error(`no app handles url (${url})`));
      }
      openedUrls.push(url);
      urls.emit(url);
      return Promise.resolve();
    },
    shareText(text) {
      sharedTexts.push(text);
      texts.emit(text);
      return Promise.resolve();
    },
    openedUrls,
    sharedTexts,
    removeHandler(prefix) {
      unhandledPrefixes.push(prefix);
    },
    subscribeToUrls: urls.subscribe,
    subscribeToSharedTexts: texts.subscribe,
  };
}
