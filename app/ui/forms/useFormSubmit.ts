import {useRef, useState} from 'react';
import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ApiError} from '../../services/api/ApiError';
import {getErrorMessage, getFieldErrorMessage} from '../format/getErrorMessage';

export interface FormSubmission {
  submit: () => void;
  isPending: boolean;
  /** Describes the last failure, for the form as a whole. */
  errorMessage: string | null;
}

/** `onSubmit` resolves to this when the user declines a confirmation. The form stays unsaved and shows no error. */
export const SUBMIT_CANCELLED = Symbol('submitCancelled');

interface SubmitHandlers<Output, Result> {
  onSubmit: (output: Output) => Promise<Result | typeof SUBMIT_CANCELLED>;
  /** Runs once the form counts as saved, so it can navigate away without the discard question. */
  onSuccess?: (result: Result) => void;
}

/** Validates and submits once at a time. A failure keeps the values; the server's field errors go under their fields. */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  {onSubmit, onSuccess}: SubmitHandlers<Output, Result>,
): FormSubmission {
  const {t} = useTranslation();
  const {errors, isSubmitting} = useFormState({control: form.control});
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  function showFailure(error: unknown) {
    const fieldErrors = Object.entries(
      error instanceof ApiError ? error.fieldErrors : {},
    ).filter(([path]) => get(form.getValues(), path) !== undefined);
    fieldErrors.forEach(([path, fieldError], index) =>
      form.setError(
        path as FieldPath<Values>,
        {type: fieldError.code, message: getFieldErrorMessage(fieldError, t)},
        {shouldFocus: index === 0},
      ),
    );
    if (fieldErrors.length === 0) setFailureMessage(getErrorMessage(error, t));
  }

  async function save(output: Output) {
    let result: Result | typeof SUBMIT_CANCELLED;
    try {
      result = await onSubmit(output);
    } catch (error) {
      showFailure(error);
      return;
    }
    if (result === SUBMIT_CANCELLED) return;
    form.reset(form.getValues());
    onSuccess?.(result);
  }

  function submit() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setFailureMessage(null);
    void form
      .handleSubmit(save)()
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    submit,
    isPending: isSubmitting,
    errorMessage: hasFieldErrors ? t('errors.checkFields') : failureMessage,
  };
}
