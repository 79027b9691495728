import {useState} from 'react';

import {useServices} from '../../../services/ServicesContext';

/** Returns one key for the lifetime of a form, so that the server ignores a retry after a lost response. */
export function useIdempotencyKey(): string {
  const {device} = useServices().platform;
  const [idempotencyKey] = useState(() => device.createUuid());
  return idempotencyKey;
}
