import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {hasErrorCode} from '../../services/api/ApiError';
import {usePortalMutation} from '../../services/query/usePortalMutation';
import {getErrorMessage} from '../../ui/format/getErrorMessage';
import {
  type FormSubmission,
  SUBMIT_CANCELLED,
  useFormSubmit,
} from '../../ui/forms/useFormSubmit';
import {showToast} from '../../ui/showToast';
import type {PortalRecord, PortalResource} from './EditorLoader';

import {createItem, type SaveRequest, updateItem} from './saveItem';
import {useConflictPrompt} from './useConflictPrompt';
import {useIsUploading} from './useIsUploading';

interface EditorOptions<
  Item extends PortalRecord,
  Values extends FieldValues,
  Output,
> {
  resource: PortalResource<Item>;
  /** The version that the form started from; null creates an item. */
  item: Item | null;
  form: UseFormReturn<Values, unknown, Output>;
  /** Runs on the valid form, and can ask the user or change the request. Null cancels the save. */
  prepareSave?: (output: Output) => Promise<SaveRequest | null>;
  /** Replaces the default, which shows "Saved" and goes back. */
  onSaved?: (item: Item) => void;
}

export interface Editor<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submission: FormSubmission;
  isNew: boolean;
  isDeleting: boolean;
  /** Deletes without a question, then goes back. */
  deleteItem: (query?: SaveRequest['query']) => void;
}

/** Saves a form as a new item or as the changes to `item`, and deletes `item`. */
export function useEditor<
  Item extends PortalRecord,
  Values extends FieldValues,
  Output extends object,
>({
  resource,
  item,
  form,
  prepareSave,
  onSaved,
}: EditorOptions<Item, Values, Output>): Editor<Values, Output> {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {device} = usePlatform();
  const confirmOverwrite = useConflictPrompt();
  const isUploading = useIsUploading();
  const [id] = useState(() => item?.id ?? device.createUuid());

  function closeEditor(message: string) {
    showToast(message, 'success');
    if (navigation.isFocused()) navigation.goBack();
  }

  const save = usePortalMutation(resource.kind, (api, request: SaveRequest) =>
    item
      ? updateItem(api, resource, item, {...request, confirmOverwrite})
      : createItem(api, resource, id, request),
  );
  const submission = useFormSubmit(form, {
    async onSubmit(output) {
      const request = prepareSave ? await prepareSave(output) : {input: output};
      return request ? save.mutateAsync(request) : SUBMIT_CANCELLED;
    },
    onSuccess: onSaved ?? (() => closeEditor(t('portal.saved'))),
  });

  const deletion = usePortalMutation(
    resource.kind,
    async (api, query: SaveRequest['query']) => {
      try {
        await api.delete(`${resource.path}/${id}`, {query});
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    },
  );

  return {
    form,
    // A save during an upload would leave its file out.
    submission: {...submission, isPending: submission.isPending || isUploading},
    isNew: item === null,
    isDeleting: deletion.isPending,
    deleteItem: query =>
      deletion.mutate(query, {
        onSuccess() {
          form.reset();
          closeEditor(t('portal.deleted'));
        },
        onError: error => showToast(getErrorMessage(error, t), 'error'),
      }),
  };
}
