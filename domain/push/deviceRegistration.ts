import * as z from 'zod';

import {deviceIdSchema} from '../auth/deviceIdentity';
import {LOCALES} from '../municipality/locale';
import {PUSH_TOPICS, pushTopicSchema} from './pushMessage';

/** Opaque, and a secret: it is the Bearer token of `GET /push/messages`. */
const pushTokenSchema = z.string().regex(/^[\w.:+/=~-]{16,512}$/);

/** The body of `POST /devices`. It replaces the device's previous registration. */
export const deviceRegistrationSchema = z.object({
  deviceId: deviceIdSchema,
  pushToken: pushTokenSchema,
  topics: z.array(pushTopicSchema).max(PUSH_TOPICS.length),
  /** The language of report messages. Defaults to the town's. */
  locale: z.enum(LOCALES).optional(),
});

export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;
