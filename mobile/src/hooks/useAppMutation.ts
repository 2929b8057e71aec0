import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { refreshQueries } from '../services/session/refreshQueries';

interface AppMutationOptions<Variables, Result> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Refetched after a success, and after a failure, which may come from stale data. */
  invalidatedKeys?: QueryKey[];
  getSuccessMessage?: (variables: Variables) => string;
}

export interface AppMutation<Variables = void, Result = void> {
  /** For buttons: shows a failure as a toast, and ignores a call while one is pending. */
  mutate: (variables: Variables, onSuccess?: (result: Result) => void) => void;
  /** For forms, which show the rejection themselves. */
  mutateAsync: (variables: Variables) => Promise<Result>;
  isPending: boolean;
  data: Result | undefined;
  error: Error | null;
}

export function useAppMutation<Variables = void, Result = void>({
  mutationFn,
  invalidatedKeys = [],
  getSuccessMessage,
}: AppMutationOptions<Variables, Result>): AppMutation<Variables, Result> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isRunningRef = useRef(false);

  const { mutateAsync, isPending, data, error } = useMutation({
    mutationFn,
    async onSuccess(_result, variables) {
      await refreshQueries(queryClient, invalidatedKeys);
      if (getSuccessMessage) showToast(getSuccessMessage(variables));
    },
    onError: () => void refreshQueries(queryClient, invalidatedKeys),
  });

  function runMutation(variables: Variables, onSuccess?: (result: Result) => void): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void mutateAsync(variables)
      .then(onSuccess, (failure: unknown) => showToast(getErrorMessage(t, failure), 'error'))
      .finally(() => (isRunningRef.current = false));
  }

  return { mutate: runMutation, mutateAsync, isPending, data, error };
}
