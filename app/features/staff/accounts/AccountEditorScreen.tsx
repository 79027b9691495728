import {STAFF_ROLES} from '@townbell/domain/auth/session';
import {
  staffAccountInputSchema,
  staffAccountSchema,
} from '@townbell/domain/staff/staffAccount';
import {useTranslation} from 'react-i18next';

import {ChipField} from '../../../ui/forms/ChipField';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {FormScreen} from '../../../ui/screens/FormScreen';
import {useStaffFormSubmit} from '../useStaffFormSubmit';
import {STAFF_ROLE_ICONS} from './staffRoleIcons';

import {useWatch} from 'react-hook-form';
export function AccountEditorScreen() {
  const {t} = useTranslation();
  const form = useSchemaForm(staffAccountInputSchema, {
    displayName: '',
    email: '',
    role: 'editor',
  });
  const selectedRole = useWatch({control: form.control, name: 'role'});
  const submission = useStaffFormSubmit(form, {
    write: (api, account) =>
      api.post('/staff/accounts', account, staffAccountSchema),
    successMessage: t('staff.accounts.added'),
  });
  const roleOptions = STAFF_ROLES.map(role => ({
    value: role,
    label: t(`staff.roles.${role}`),
    icon: STAFF_ROLE_ICONS[role],
  }));

  return (
    <FormScreen
      title={t('staff.accounts.new')}
      form={form}
      submission={submission}
      submitLabel={t('staff.accounts.add')}>
      <TextField
        control={form.control}
        name="displayName"
        keypad="name"
        label={t('staff.accounts.name')}
      />
      <TextField
        control={form.control}
        name="email"
        keypad="email"
        label={t('auth.staff.email')}
        hint={t('staff.accounts.emailHint')}
      />
      <ChipField
        control={form.control}
        name="role"
        label={t('staff.accounts.role')}
        options={roleOptions}
        hint={t(`staff.roleDescriptions.${selectedRole}`)}
      />
    </FormScreen>
  );
}
