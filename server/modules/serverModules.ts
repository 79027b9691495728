import {authModule} from './auth/authModule';
import {businessesModule} from './businesses/businessesModule';
import {contentModule} from './content/contentModule';
import {devicesModule} from './devices/devicesModule';
import {eventsModule} from './events/eventsModule';
import {healthModule} from './health/healthModule';
import {mediaModule} from './media/mediaModule';
import {newsModule} from './news/newsModule';
import {offersModule} from './offers/offersModule';
import {placesModule} from './places/placesModule';
import {pushModule} from './push/pushModule';
import {reportsModule} from './reports/reportsModule';
import {routesModule} from './routes/routesModule';
import {importsModule} from './imports/importsModule';
import type {ServerModule} from './ServerModule';
import {staffModule} from './staff/staffModule';
import {syncModule} from './sync/syncModule';
import {tilesModule} from './tiles/tilesModule';
import {toursModule} from './tours/toursModule';

export const SERVER_MODULES: readonly ServerModule[] = [
  authModule,
  importsModule,
  businessesModule,
  contentModule,
  eventsModule,
  healthModule,
  mediaModule,
  newsModule,
  offersModule,
  placesModule,
  routesModule,
  syncModule,
  tilesModule,
  toursModule,
  devicesModule,
  pushModule,
  reportsModule,
  staffModule,
];
