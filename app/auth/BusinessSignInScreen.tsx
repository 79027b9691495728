import {businessSignInSchema} from '@townbell/domain/auth/session';
import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesContext';
import {TextField} from '../ui/forms/TextField';
import {useFormSubmit} from '../ui/forms/useFormSubmit';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {signInBusiness} from './signIn';
import {SignInLayout} from './SignInLayout';
import {useSessionStatus} from './useSessionStatus';

export function BusinessSignInScreen() {
  const {t} = useTranslation();
  const services = useServices();
  const isExpired = useSessionStatus('business') === 'expired';
  const form = useSchemaForm(businessSignInSchema, {accessCode: ''});
  const submission = useFormSubmit(form, {
    onSubmit: credentials => signInBusiness(services, credentials),
  });

  return (
    <SignInLayout
      expiryMessage={isExpired ? t('auth.expired.business') : undefined}
      icon="storefront-outline"
      title={t('auth.business.title')}
      message={t('auth.business.message')}
      submission={submission}
      submitLabel={t('auth.signIn')}>
      <TextField
        control={form.control}
        name="accessCode"
        keypad="accessCode"
        label={t('auth.business.accessCode')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        hint={t('auth.business.accessCodeHint')}
        onSubmitEditing={submission.submit}
      />
    </SignInLayout>
  );
}
