import {createContext} from 'react';

/** True inside content that is mounted but hidden. A modal is not hidden with its parent view, so sheets read this. */
export const HiddenContentContext = createContext(false);
