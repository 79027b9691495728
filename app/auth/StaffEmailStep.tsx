import {staffCodeRequestSchema} from '@townbell/domain/auth/session';
import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesContext';
import {TextField} from '../ui/forms/TextField';
import {useFormSubmit} from '../ui/forms/useFormSubmit';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {requestStaffCode} from './signIn';
import {SignInLayout} from './SignInLayout';
import {useSessionStatus} from './useSessionStatus';

interface StaffEmailStepProps {
  initialEmail: string;
  onCodeRequested: (email: string) => void;
}

export function StaffEmailStep({
  initialEmail,
  onCodeRequested,
}: StaffEmailStepProps) {
  const {t} = useTranslation();
  const services = useServices();
  const isExpired = useSessionStatus('staff') === 'expired';
  const form = useSchemaForm(staffCodeRequestSchema, {email: initialEmail});
  const submission = useFormSubmit(form, {
    async onSubmit(recipient) {
      await requestStaffCode(services, recipient);
      return recipient.email;
    },
    onSuccess: onCodeRequested,
  });

  return (
    <SignInLayout
      expiryMessage={isExpired ? t('auth.expired.staff') : undefined}
      icon="id-card-outline"
      title={t('auth.staff.title')}
      message={t('auth.staff.message')}
      submission={submission}
      submitLabel={t('auth.staff.sendCode')}>
      <TextField
        control={form.control}
        name="email"
        keypad="email"
        label={t('auth.staff.email')}
        onSubmitEditing={submission.submit}
      />
    </SignInLayout>
  );
}
