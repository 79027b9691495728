import {useMutation} from '@tanstack/react-query';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
  staffCodeVerificationSchema,
} from '@townbell/domain/auth/session';
import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesContext';
import {Button} from '../ui/Button';
import {getErrorMessage} from '../ui/format/getErrorMessage';
import {TextField} from '../ui/forms/TextField';
import {useFormSubmit} from '../ui/forms/useFormSubmit';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {showToast} from '../ui/showToast';
import {Stack} from '../ui/Stack';
import {requestStaffCode, signInStaff} from './signIn';
import {SignInLayout} from './SignInLayout';

interface StaffCodeStepProps {
  email: string;
  onCodeRequested: (email: string) => void;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function StaffCodeStep({
  email,
  onCodeRequested,
  onChangeEmail,
  onSignedIn,
}: StaffCodeStepProps) {
  const {t} = useTranslation();
  const services = useServices();
  const form = useSchemaForm(staffCodeVerificationSchema, {email, code: ''});
  const submission = useFormSubmit(form, {
    onSubmit: credentials => signInStaff(services, credentials),
    onSuccess: onSignedIn,
  });
  const resend = useMutation({
    mutationFn: () => requestStaffCode(services, {email}),
    onSuccess() {
      onCodeRequested(email);
      form.resetField('code');
      showToast(t('auth.code.resent'));
    },
    onError: error => showToast(getErrorMessage(error, t), 'error'),
  });

  return (
    <SignInLayout
      icon="mail-unread-outline"
      title={t('auth.code.title')}
      message={t('auth.code.message', {email})}
      submission={submission}
      submitLabel={t('auth.signIn')}>
      <TextField
        autoFocus
        control={form.control}
        name="code"
        keypad="oneTimeCode"
        label={t('auth.code.label', {length: SIGN_IN_CODE_LENGTH})}
        hint={t('auth.code.hint', {minutes: SIGN_IN_CODE_VALIDITY_MINUTES})}
        onSubmitEditing={submission.submit}
      />
      <Stack gap="none" align="center">
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isPending={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          variant="text"
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </Stack>
    </SignInLayout>
  );
}
