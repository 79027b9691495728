import type {ExternalLinks} from '../../app/platform/integrations';
import type {Unsubscribe} from '../../app/platform/subscription';
import {createEmitter} from '../../app/services/emitter';

export interface FakeLinking extends ExternalLinks {
  openedUrls: string[];
  /** Makes `openUrl` reject each URL that starts with `prefix`, such as `tel:`. */
  removeHandler(prefix: string): void;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export function createFakeLinking(): FakeLinking {
  const urls = createEmitter<string>();
  const openedUrls: string[] = [];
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
    openedUrls,
    removeHandler(prefix) {
      unhandledPrefixes.push(prefix);
    },
    subscribeToUrls: urls.subscribe,
  };
}
