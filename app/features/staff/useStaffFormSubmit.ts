import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {ApiClient} from '../../services/api/apiClient';
import {usePortalMutation} from '../../services/query/usePortalMutation';
import {type FormSubmission, useFormSubmit} from '../../ui/forms/useFormSubmit';
import {showToast} from '../../ui/showToast';

import type {FieldValues, UseFormReturn} from 'react-hook-form';

interface StaffFormOptions<Output> {
  write: (api: ApiClient, output: Output) => Promise<unknown>;
  successMessage: string;
}

/** Submits `form` with the staff session, then confirms with a toast and closes the screen. */
export function useStaffFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  {write, successMessage}: StaffFormOptions<Output>,
): FormSubmission {
  const navigation = useRootNavigation();
  const {mutateAsync} = usePortalMutation('staff', write);
  return useFormSubmit(form, {
    onSubmit: output => mutateAsync(output),
    onSuccess() {
      showToast(successMessage);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
