import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isWrite } from '@ymd/core/contract/route';
import { type RouteName, routes } from '@ymd/core/contract/routes';
import type { AnyArgs, Args, CallOptions, Reply } from '@/services/api/requests';
import { account } from '@/stores/session';

/**
 * A call that needs a connection, such as an invite or a merge. Queued writes go first, since it may
 * name a record that they make. After a write, everything on screen is read again.
 */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  options?: CallOptions,
): UseMutationResult<Reply<Name>, Error, Args<Name>> {
  return useMutation({
    async mutationFn(args: Args<Name>) {
      const { api, queue, refresher } = account();
      await queue.flush();
      const reply = await api.send(name, args as AnyArgs, options);
      if (isWrite(routes[name])) {
        refresher.after();
        refresher.hurry();
      }
      return reply as Reply<Name>;
    },
  });
}
