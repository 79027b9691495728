import {createNavigationContainerRef} from '@react-navigation/native';

import type {RootStackParamList} from './routes';

/** Navigates from outside a screen, as for a notification tap. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
