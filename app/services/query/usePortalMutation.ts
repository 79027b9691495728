import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {SessionKind} from '../../auth/sessionSlice';
import type {ApiClient} from '../api/apiClient';
import {useServices} from '../ServicesContext';
import {getPortalQueryKey} from './queryKeys';

/** Writes with the session of `kind`. A success refetches the portal's queries and syncs the residents' content. */
export function usePortalMutation<Result, Input = void>(
  kind: SessionKind,
  write: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const {sessions, queryClient, sync} = useServices();
  return useMutation({
    mutationFn: (input: Input) => write(sessions[kind].api, input),
    onSuccess() {
      void queryClient.invalidateQueries({queryKey: getPortalQueryKey(kind)});
      void sync.run('write');
    },
  });
}
