import {useSyncExternalStore} from 'react';

import type {PhoneController} from './createPhoneController';
import {formatPhoneTime} from './formatPhoneTime';

const SIGNAL_PATH =
  'M0 9h3v4H0zM4.7 6.5h3V13h-3zM9.4 4h3v9h-3zM14.1 1.5h3V13h-3z';
const AIRPLANE_PATH =
  'M17 7c0-.8-1-1.3-2-1.3h-3.5L7 0H5.3l2.2 5.7H3.8L2.2 3.6H1L2 7l-1 3.4h1.2l1.6-2.1h3.7L5.3 14H7l4.5-5.7H15c1 0 2-.5 2-1.3z';

/** The status bar and the home indicator, drawn over the app as on an edge-to-edge phone. */
export function SystemBars({phone}: {phone: PhoneController}) {
  const {now, settings} = useSyncExternalStore(phone.subscribe, phone.getState);
  return (
    <div className="system-bars" aria-hidden>
      <header data-time={formatPhoneTime(now)}>
        <svg width={50} height={14} fill="currentColor">
          <path d={settings.isConnected ? SIGNAL_PATH : AIRPLANE_PATH} />
          <rect
            x={24.5}
            y={1.5}
            width={22}
            height={11}
            rx={3.5}
            fill="none"
            stroke="currentColor"
            opacity={0.45}
          />
          <rect x={26} y={3} width={16} height={8} rx={2} />
          <rect x={47.7} y={5} width={1.5} height={4} rx={0.7} opacity={0.45} />
        </svg>
      </header>
    </div>
  );
}
