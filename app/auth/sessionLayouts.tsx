import type {ReactElement} from 'react';

import {SessionGate} from './SessionGate';

/** The `screenLayout` of a navigator group whose screens need the staff session. */
export function renderStaffLayout({children}: {children: ReactElement}) {
  return <SessionGate kind="staff">{children}</SessionGate>;
}

/** The `screenLayout` of a navigator group whose screens need the business session. */
export function renderBusinessLayout({children}: {children: ReactElement}) {
  return <SessionGate kind="business">{children}</SessionGate>;
}
