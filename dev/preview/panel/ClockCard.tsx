import {getTownInstant, getTownTime} from '@townbell/domain/time/townTime';

import {Card, Segments} from './controls';
import type {PhoneProps} from './usePhoneFrame';

export function ClockCard({
  phone,
  state: {settings, now},
  timeZone,
}: PhoneProps & {timeZone: string}) {
  const townTime = getTownTime(now, timeZone);

  function stopClockAt(localDateTime: string) {
    const [date, time] = localDateTime.split('T');
    if (!date || !time) return;
    void phone.updateSettings({
      stoppedAt: getTownInstant({date, time}, timeZone).toISOString(),
    });
  }

  return (
    <Card icon="time" title="Clock">
      <Segments
        label="Phone clock"
        value={settings.stoppedAt !== null}
        options={[
          [false, 'Running'],
          [true, 'Stopped'],
        ]}
        onChange={isStopped =>
          phone.updateSettings({
            stoppedAt: isStopped ? now.toISOString() : null,
          })
        }
      />
      <label className="row">
        Time in town
        <input
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2100-01-01T00:00"
          value={`${townTime.date}T${townTime.time}`}
          onChange={event => stopClockAt(event.target.value)}
        />
      </label>
    </Card>
  );
}
