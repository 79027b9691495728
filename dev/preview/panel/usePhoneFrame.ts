import {useEffect, useRef, useState, useSyncExternalStore} from 'react';

import type {PhoneController, PhoneState} from '../phone/createPhoneController';

export interface PhoneProps {
  phone: PhoneController;
  state: PhoneState;
}

const subscribeToNothing = () => () => undefined;

/** Follows the phone page in an iframe across restarts. `running` is null until its first start. */
export function usePhoneFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneController>();
  const state = useSyncExternalStore(
    phone?.subscribe ?? subscribeToNothing,
    () => phone?.getState(),
  );

  useEffect(() => {
    const frame = frameRef.current;
    const readPhone = () => setPhone(frame?.contentWindow?.phone);
    frame?.addEventListener('phonestart', readPhone);
    return () => frame?.removeEventListener('phonestart', readPhone);
  }, []);

  async function restartApp() {
    await phone?.flushDisk();
    frameRef.current?.contentWindow?.location.reload();
  }

  return {
    frameRef,
    restartApp,
    running: phone && state ? {phone, state} : null,
  };
}
