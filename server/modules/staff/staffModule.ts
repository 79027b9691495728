import type {ServerModule} from '../ServerModule';
import {registerAccountRoutes} from './accountRoutes';
import {sendSignInCodeJob} from './signInCodes';
import {registerSignInRoutes} from './signInRoutes';

export const staffModule: ServerModule = {
  jobs: [sendSignInCodeJob],
  registerRoutes(api, context) {
    registerSignInRoutes(api, context);
    registerAccountRoutes(api, context);
  },
};
