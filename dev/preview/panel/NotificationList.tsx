import type {PhoneProps} from './usePhoneFrame';

export function NotificationList({phone, state}: PhoneProps) {
  const entries = state.notifications.displayed.map(({id, title, body}) => (
    <button
      key={id}
      type="button"
      className="notification"
      onClick={() => phone.tapNotification(id)}>
      <strong>{title}</strong>
      {body}
    </button>
  ));
  return <div className="list">{entries.reverse()}</div>;
}
