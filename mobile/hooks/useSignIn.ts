import { useQuery } from '@tanstack/react-query';
import { Refusal } from '@ymd/core/contract/refusal';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { Reply } from '@/services/api/requests';
import { publicApi, useSession } from '@/stores/session';

/** Whether the chosen server sends mail and takes new ministries. Undefined until it has answered. */
export function useServerOptions(): Reply<'auth.options'> | undefined {
  const serverUrl = useSession((state) => state.serverUrl);
  return useQuery({
    queryKey: ['auth.options', serverUrl],
    queryFn: () => publicApi(serverUrl as string).call('auth.options'),
    enabled: serverUrl !== null,
    networkMode: 'always',
  }).data;
}

/** Shows a failure under the field that the server named, or else as the form's `root` error. */
export function showFailure<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const field = error instanceof Refusal ? (error.field as FieldPath<Values> | undefined) : undefined;
  const known = field !== undefined && form.getValues(field) !== undefined;
  form.setError(known ? field : 'root', { message: (error as Error).message }, { shouldFocus: known });
}

/** Checks a form and sends it, showing whatever goes wrong. */
export function submitTo<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<void>,
): () => Promise<void> {
  return () => form.handleSubmit((values) => send(values).catch((error) => showFailure(form, error)))();
}
