import type {PropsWithChildren} from 'react';

export function UiProvider({children}: PropsWithChildren) {
  return children;
}
