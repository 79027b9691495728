import {useIsMutating} from '@tanstack/react-query';

/** The key of every mutation that uploads a file for an open form. */
export const UPLOAD_MUTATION_KEY = ['formUpload'];

export function useIsUploading(): boolean {
  return useIsMutating({mutationKey: UPLOAD_MUTATION_KEY}) > 0;
}
