import * as z from 'zod';

/** Counts toward the daily report limit. It is not a secret and grants no access. */
export const deviceIdSchema = z.guid().toLowerCase();

/** 256 random bits. A device sends them as its Bearer token. */
export const deviceSecretSchema = z.string().regex(/^[0-9a-f]{64}$/i);

export interface DeviceIdentity {
  deviceId: string;
  deviceSecret: string;
}
