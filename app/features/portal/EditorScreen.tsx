import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../ui/IconButton';
import {FormScreen} from '../../ui/screens/FormScreen';
import {useConfirm} from '../../ui/sheets/useConfirm';
import type {Editor} from './useEditor';

interface EditorScreenProps<Values extends FieldValues, Output> {
  editor: Editor<Values, Output>;
  title: string;
  submitLabel?: string;
  /** A tinted Button before the submit button. */
  secondaryAction?: ReactNode;
  /** An existing item gets a delete button, which shows this confirmation or calls a handler that asks by itself. */
  deletion?: {title: string; message: string} | (() => Promise<void>);
  children: ReactNode;
}

export function EditorScreen<Values extends FieldValues, Output>({
  editor,
  submitLabel,
  deletion,
  ...screenProps
}: EditorScreenProps<Values, Output>) {
  const {t} = useTranslation();
  const confirm = useConfirm();

  async function requestDeletion() {
    if (typeof deletion !== 'object') return deletion?.();
    if (
      await confirm({
        ...deletion,
        confirmLabel: t('portal.delete'),
        isDestructive: true,
      })
    )
      editor.deleteItem();
  }

  return (
    <FormScreen
      {...screenProps}
      form={editor.form}
      submission={editor.submission}
      submitLabel={submitLabel ?? t('portal.save')}
      action={
        deletion && !editor.isNew ? (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('portal.delete')}
            isDisabled={editor.isDeleting}
            onPress={() => void requestDeletion()}
          />
        ) : null
      }
    />
  );
}
