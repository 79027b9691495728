import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {SubmitBar, type SubmitBarProps} from '../forms/SubmitBar';
import {useDiscardGuard} from '../forms/useDiscardGuard';
import {FormContent} from './FormContent';
import {StackScreen, type StackScreenProps} from './StackScreen';

interface FormScreenProps<Values extends FieldValues, Output>
  extends Omit<StackScreenProps, 'bottomBar'>, SubmitBarProps {
  form: UseFormReturn<Values, unknown, Output>;
}

/** A stack screen with a keyboard-aware body, a submit bar and the discard guard. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  title,
  action,
  children,
  ...submitBarProps
}: FormScreenProps<Values, Output>) {
  useDiscardGuard(form);
  return (
    <StackScreen
      title={title}
      action={action}
      bottomBar={<SubmitBar {...submitBarProps} />}>
      <FormContent>{children}</FormContent>
    </StackScreen>
  );
}
