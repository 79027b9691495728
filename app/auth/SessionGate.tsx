import {type ReactNode, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../services/ServicesContext';
import {ScrollContent} from '../ui/screens/ScrollContent';
import {StackScreen} from '../ui/screens/StackScreen';
import {HiddenContentContext} from '../ui/sheets/HiddenContentContext';
import {ListSkeleton} from '../ui/states/Skeleton';
import {BusinessSignInScreen} from './BusinessSignInScreen';
import type {SessionKind} from './sessionSlice';
import {StaffSignInScreen} from './StaffSignInScreen';
import {useSessionStatus} from './useSessionStatus';

const SIGN_IN_SCREENS = {
  staff: StaffSignInScreen,
  business: BusinessSignInScreen,
};

/**
 * Shows sign-in in place of a portal screen while there is no session. When the session expires, `children` stay
 * mounted but hidden, so an open form keeps its content. They are remounted if another account signs in.
 */
export function SessionGate({
  kind,
  children,
}: {
  kind: SessionKind;
  children: ReactNode;
}) {
  const {sessions} = useServices();
  const status = useSessionStatus(kind);
  const accountId = useSyncExternalStore(
    sessions[kind].subscribe,
    sessions[kind].getAccountId,
  );
  const isSignedIn = status === 'signedIn';
  const [hasBeenSignedIn, setHasBeenSignedIn] = useState(isSignedIn);
  if (isSignedIn && !hasBeenSignedIn) setHasBeenSignedIn(true);
  const SignInScreen = SIGN_IN_SCREENS[kind];

  if (status === 'restoring') {
    return (
      <StackScreen>
        <ScrollContent>
          <ListSkeleton />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <>
      {hasBeenSignedIn && status !== 'signedOut' && (
        <View
          key={accountId}
          style={isSignedIn ? styles.visible : styles.hidden}>
          <HiddenContentContext value={!isSignedIn}>
            {children}
          </HiddenContentContext>
        </View>
      )}
      {!isSignedIn && <SignInScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
