import {useTranslation} from 'react-i18next';

import type {SessionKind} from '../../auth/sessionSlice';
import type {ApiClient} from '../../services/api/apiClient';
import {usePortalMutation} from '../../services/query/usePortalMutation';
import {getErrorMessage} from '../../ui/format/getErrorMessage';
import {useConfirm} from '../../ui/sheets/useConfirm';
import {showToast} from '../../ui/showToast';

interface PortalActionOptions<Result, Input> {
  write: (api: ApiClient, input: Input) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

/** A write that a button starts, outside a form. A failure shows as a toast. */
export function usePortalAction<Result, Input = void>(
  kind: SessionKind,
  {write, onSuccess}: PortalActionOptions<Result, Input>,
) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {mutateAsync, isPending} = usePortalMutation(kind, write);

  function runAction(input: Input): void {
    mutateAsync(input).then(onSuccess, (error: unknown) =>
      showToast(getErrorMessage(error, t), 'error'),
    );
  }

  function confirmAction(
    question: {title: string; message: string; confirmLabel: string},
    input: Input,
  ): void {
    void confirm({...question, isDestructive: true}).then(isConfirmed => {
      if (isConfirmed) runAction(input);
    });
  }

  return {runAction, confirmAction, isPending};
}
