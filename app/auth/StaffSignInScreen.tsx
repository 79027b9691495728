import {SIGN_IN_CODE_VALIDITY_MINUTES} from '@townbell/domain/auth/session';
import {MS_PER_MINUTE} from '@townbell/domain/time/durations';
import {useState} from 'react';

import {usePlatform} from '../platform/PlatformContext';
import {useSetting} from '../services/settings/useSetting';
import {StaffCodeStep} from './StaffCodeStep';
import {StaffEmailStep} from './StaffEmailStep';

const CODE_VALIDITY_MS = SIGN_IN_CODE_VALIDITY_MINUTES * MS_PER_MINUTE;

/** The code request is stored, because the system can end the process while the user is in the mail app. */
export function StaffSignInScreen() {
  const {clock} = usePlatform();
  const [storedRequest, storeRequest] = useSetting('staffCodeRequest');
  const [{email, isCodeRequested}, setStep] = useState(() =>
    storedRequest && storedRequest.expiresAtMs > clock.getNow().getTime()
      ? {email: storedRequest.email, isCodeRequested: true}
      : {email: '', isCodeRequested: false},
  );

  function showCodeStep(recipientEmail: string) {
    storeRequest({
      email: recipientEmail,
      expiresAtMs: clock.getNow().getTime() + CODE_VALIDITY_MS,
    });
    setStep({email: recipientEmail, isCodeRequested: true});
  }

  function showEmailStep() {
    storeRequest(null);
    setStep({email, isCodeRequested: false});
  }

  if (!isCodeRequested)
    return (
      <StaffEmailStep initialEmail={email} onCodeRequested={showCodeStep} />
    );
  return (
    <StaffCodeStep
      email={email}
      onCodeRequested={showCodeStep}
      onChangeEmail={showEmailStep}
      onSignedIn={() => storeRequest(null)}
    />
  );
}
