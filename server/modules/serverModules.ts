import {authModule} from './auth/authModule';
import type {ServerModule} from './ServerModule';

export const SERVER_MODULES: readonly ServerModule[] = [
  authModule,
];
