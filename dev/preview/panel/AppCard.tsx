import {useState} from 'react';

import {Button, Card, Segments} from './controls';
import type {PhoneProps} from './usePhoneFrame';

export function AppCard({
  phone,
  state,
  onRestart,
}: PhoneProps & {onRestart: () => Promise<void>}) {
  const [taskResult, setTaskResult] = useState<string>();

  async function runBackgroundTask() {
    setTaskResult('running');
    setTaskResult(await phone.runBackgroundTask());
  }

  async function resetPhone() {
    if (!confirm('Erase the app’s data and the settings of this phone?'))
      return;
    await phone.erase();
    await onRestart();
  }

  return (
    <Card icon="power" title="App">
      <Segments
        label="Network"
        value={state.settings.isConnected}
        options={[
          [true, 'Online'],
          [false, 'Offline'],
        ]}
        onChange={isConnected => phone.updateSettings({isConnected})}
      />
      <Segments
        label="Screen"
        value={state.isForeground}
        options={[
          [true, 'App open'],
          [false, 'Locked'],
        ]}
        onChange={isForeground =>
          phone.platform.lifecycle.setForeground(isForeground)
        }
      />
      <div className="buttons">
        <Button label="Run background task" onClick={runBackgroundTask} />
        <Button label="Restart" onClick={onRestart} />
        <Button label="Reset phone" onClick={resetPhone} />
      </div>
      {!state.isForeground &&
        !state.notifications.isForegroundServiceRunning && (
          <p className="hint">
            A locked phone gets push messages in the background task, or at once
            with Android’s instant delivery.
          </p>
        )}
      {taskResult && <p className="hint">Background task: {taskResult}</p>}
    </Card>
  );
}
