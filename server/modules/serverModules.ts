import {authModule} from './auth/authModule';
import {businessesModule} from './businesses/businessesModule';
import {contentModule} from './content/contentModule';
import {healthModule} from './health/healthModule';
import {mediaModule} from './media/mediaModule';
import type {ServerModule} from './ServerModule';
import {syncModule} from './sync/syncModule';
import {tilesModule} from './tiles/tilesModule';

export const SERVER_MODULES: readonly ServerModule[] = [
  authModule,
  businessesModule,
  contentModule,
  healthModule,
  mediaModule,
  syncModule,
  tilesModule,
];
