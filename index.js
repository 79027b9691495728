import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from './app/App';
import {createLongPollTransport} from './app/notifications/transport/longPollTransport';
import {registerBackgroundTask} from './app/platform/native/backgroundTask';
import {createNativePlatform} from './app/platform/native/createNativePlatform';
import {getAppServices} from './app/services/getAppServices';
import {runBackgroundTask} from './app/services/runBackgroundTask';

// The system also loads this bundle with no screen, so everything is registered here and not in a component.
const platform = {
  ...createNativePlatform(),
  push: createLongPollTransport(() => getAppServices(platform)),
};

void registerBackgroundTask(() => runBackgroundTask(platform));
registerRootComponent(() => createElement(App, {platform}));
