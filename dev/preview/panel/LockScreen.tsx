import {formatPhoneTime} from '../phone/formatPhoneTime';
import {NotificationList} from './NotificationList';
import type {PhoneProps} from './usePhoneFrame';

export function LockScreen({phone, state}: PhoneProps) {
  return (
    <section className="lock-screen" aria-label="Lock screen">
      <p>
        {state.now.toLocaleDateString(state.settings.languageTag, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
        })}
      </p>
      <time>{formatPhoneTime(state.now)}</time>
      <NotificationList phone={phone} state={state} />
      <button
        type="button"
        className="unlock"
        onClick={() => phone.platform.lifecycle.setForeground(true)}>
        Unlock
      </button>
    </section>
  );
}
