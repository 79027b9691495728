import {useState} from 'react';

import {StaffCodeStep} from './StaffCodeStep';
import {StaffEmailStep} from './StaffEmailStep';

export function StaffSignInScreen() {
  const [{email, isCodeRequested}, setRequest] = useState({
    email: '',
    isCodeRequested: false,
  });

  if (isCodeRequested)
    return (
      <StaffCodeStep
        email={email}
        onChangeEmail={() => setRequest({email, isCodeRequested: false})}
      />
    );
  return (
    <StaffEmailStep
      initialEmail={email}
      onCodeRequested={recipientEmail =>
        setRequest({email: recipientEmail, isCodeRequested: true})
      }
    />
  );
}
