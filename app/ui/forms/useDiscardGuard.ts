import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '../sheets/useConfirm';

/** Asks before a screen with unsaved changes closes. To leave without the question, call `form.reset()` first. */
export function useDiscardGuard<Values extends FieldValues, Output>({
  control,
  subscribe,
}: UseFormReturn<Values, unknown, Output>): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {isDirty} = useFormState({control});

  // A save resets the form and navigates before the next render, when `isDirty` is still true.
  const isDirtyRef = useRef(isDirty);
  useEffect(
    () =>
      subscribe({
        formState: {isDirty: true},
        callback: state => {
          isDirtyRef.current = state.isDirty ?? isDirtyRef.current;
        },
      }),
    [subscribe],
  );

  usePreventRemove(isDirty, ({data}) => {
    if (!isDirtyRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
