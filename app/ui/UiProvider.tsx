import type {PropsWithChildren} from 'react';

import {PromptProvider} from './sheets/PromptProvider';
import {ToastHost} from './ToastHost';

/** Hosts the prompts and toasts that any screen can show. */
export function UiProvider({children}: PropsWithChildren) {
  return (
    <PromptProvider>
      {children}
      <ToastHost />
    </PromptProvider>
  );
}
