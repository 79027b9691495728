import {Card} from './controls';
import {NotificationList} from './NotificationList';
import type {PhoneProps} from './usePhoneFrame';

/** Shows what the app handed to the system. */
export function OutputCard({phone, state}: PhoneProps) {
  const {displayed, scheduled, isForegroundServiceRunning} =
    state.notifications;
  const facts = [
    [
      'Notifications',
      `${displayed.length} shown, ${scheduled.length} scheduled`,
    ],
    ['Instant delivery', isForegroundServiceRunning ? 'Running' : 'Off'],
    ['Last link', state.openedUrls.at(-1) ?? 'None'],
    ['Last shared text', state.sharedTexts.at(-1) ?? 'None'],
    ['Last calendar entry', state.calendarEntries.at(-1)?.title ?? 'None'],
    ['Settings opened', `${state.settingsOpenCount}×`],
  ];

  return (
    <Card icon="notifications" title="From the app">
      {facts.map(([label, value]) => (
        <p key={label} className="fact">
          {label} <span>{value}</span>
        </p>
      ))}
      <NotificationList phone={phone} state={state} />
    </Card>
  );
}
