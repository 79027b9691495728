import {useState} from 'react';

import {AppCard} from './AppCard';
import {ClockCard} from './ClockCard';
import {DeviceCard, type Display} from './DeviceCard';
import {LockScreen} from './LockScreen';
import {MailboxCard} from './MailboxCard';
import {OutputCard} from './OutputCard';
import {PermissionsCard} from './PermissionsCard';
import {PositionCard} from './PositionCard';
import {SignInCard} from './SignInCard';
import {usePhoneFrame} from './usePhoneFrame';
import {useTownStatus} from './useTownStatus';

export function Preview() {
  const {frameRef, running, restartApp} = usePhoneFrame();
  const town = useTownStatus();
  const [display, setDisplay] = useState<Display>({
    width: 390,
    colorScheme: 'light',
  });
  const isLocked = running?.state.isForeground === false;

  return (
    <main>
      <div
        className="phone"
        data-os={running?.state.settings.os}
        style={{width: display.width}}>
        <iframe
          ref={frameRef}
          title="Phone"
          src="/phone.html"
          inert={isLocked}
          style={{colorScheme: display.colorScheme}}
        />
        {!running && <p className="splash">Bundling the app…</p>}
        {isLocked && <LockScreen {...running} />}
      </div>
      <div className="panel">
        <header>
          <h1>Townbell preview</h1>
          <p className="hint">
            {town
              ? `${town.name} · the real app and server, on a simulated phone`
              : 'Waiting for npm run dev…'}
          </p>
        </header>
        {running && (
          <div className="cards">
            <AppCard {...running} onRestart={restartApp} />
            <DeviceCard
              {...running}
              display={display}
              onDisplayChange={setDisplay}
              onRestart={restartApp}
            />
            <PermissionsCard {...running} />
            {town && <ClockCard {...running} timeZone={town.timeZone} />}
            <PositionCard {...running} town={town} />
            {town && <SignInCard isDemo={town.isDemo} />}
            <MailboxCard messages={town?.messages ?? []} />
            <OutputCard {...running} />
          </div>
        )}
      </div>
    </main>
  );
}
