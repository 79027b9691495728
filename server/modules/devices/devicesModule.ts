import {deviceRegistrationSchema} from '@townbell/domain/push/deviceRegistration';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';

import {noContentResponse} from '../../http/routeSchemas';
import {getCaller} from '../auth/callers';
import {countAttempt, type ThrottleRule} from '../auth/throttle';
import type {ServerModule} from '../ServerModule';
import {deleteDeviceData} from './deleteDeviceData';
import {registerDevice} from './registerDevice';

/** The limit is high, because a mobile carrier can put a whole town behind one IP address. */
const IP_ADDRESS_THROTTLE: ThrottleRule = {
  name: 'device-registration',
  maxAttemptCount: 20_000,
  windowMs: MS_PER_HOUR,
};

export const devicesModule: ServerModule = {
  registerRoutes(api, context) {
    api.post(
      '/devices',
      {
        config: {access: ['device']},
        schema: {
          summary: "Create or replace the device's push registration",
          body: deviceRegistrationSchema,
          response: noContentResponse,
        },
      },
      async (request, reply) => {
        await countAttempt(context, IP_ADDRESS_THROTTLE, request.ip);
        await registerDevice(
          context,
          getCaller(request, ['device']).deviceSecretHash,
          request.body,
        );
        return reply.code(204).send();
      },
    );

    api.delete(
      '/devices/me',
      {
        config: {access: ['device']},
        schema: {
          summary:
            "Delete the device's contact details, photos, subscriptions and push registration",
          response: noContentResponse,
        },
      },
      async (request, reply) => {
        await deleteDeviceData(
          context,
          getCaller(request, ['device']).deviceSecretHash,
        );
        return reply.code(204).send();
      },
    );
  },
};
