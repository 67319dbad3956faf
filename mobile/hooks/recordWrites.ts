import type { RouteName } from '@ymd/core/contract/routes';
import { t } from '@/lib/i18n';
import { listKey } from '@/lib/queryKeys';
import type { CachedList } from '@/lib/takenWrites';
import type { Args, Fields } from '@/services/api/requests';
import { newId } from '@/services/device/ids';
import type { Write } from '@/services/sync/command';
import { listChangedBy, withWrites } from '@/services/sync/effects';
import { account, useSession } from '@/stores/session';
import { save } from '@/stores/writes';
import type { ItemOf, ListName } from './useList';

type Prefix<Name, Verb extends string> = Name extends `${infer Things}.${Verb}` ? Things : never;
type Things = Prefix<RouteName, 'create'> & Prefix<RouteName, 'update'> & Prefix<RouteName, 'list'>;
type Body<Name> = Name extends RouteName
  ? Args<Name> extends { body?: infer Sent }
    ? NonNullable<Sent>
    : never
  : never;
type Item<T extends Things> = ItemOf<Extract<ListName, `${T}.list`>>;

interface Kind<T extends Things> {
  /** A record in a few words, for the list of unsent writes. */
  describe: (item: Item<T>) => string;
  /** What the server gives a new record where the create is silent. */
  defaults?: Partial<Item<T>> | (() => Partial<Item<T>>);
}

/** Each is on disk when it returns, and throws `NotSaved` otherwise. `shown` stands in for what the server works out. */
export interface RecordWrites<T extends Things> {
  /** Answers with the new record's id. */
  create(body: Body<`${T}.create`>, shown?: Partial<Item<T>>): string;
  /** Pass only the fields that the person changed, so that others' changes to the rest are kept. */
  update(id: string, changes: Body<`${T}.update`>, shown?: Partial<Item<T>>): void;
  remove(id: string): void;
  /** These two are not queued yet, to `save` together with other writes. */
  creating(body: Body<`${T}.create`>, shown?: Partial<Item<T>>): Write & { body: { id: string } };
  removing(id: string): Write;
}

/** A record as screens show it now, for use outside a render. */
export function currentRecord<Name extends ListName>(list: Name, id: string): ItemOf<Name> | undefined {
  const { queryClient, queue } = account();
  const cached = queryClient.getQueryData<CachedList<Fields>>(listKey(list))?.items ?? [];
  const writes = queue.state().pending.filter((each) => listChangedBy(each)?.list === list);
  const own = cached.filter((item) => item.id === id);
  return withWrites(own, writes).find((item) => item.id === id) as ItemOf<Name> | undefined;
}

/** The queued writes of one kind of record. Make them once, beside the kind's hooks. */
export function recordWrites<T extends Things>(things: T, { describe, defaults }: Kind<T>): RecordWrites<T> {
  const label = (verb: 'add' | 'change' | 'delete', item: unknown): string =>
    t(`sync.labels.${verb}`, { what: item ? describe(item as Item<T>) : t('sync.labels.unknown') });
  const current = (id: string): unknown => currentRecord(`${things}.list` as ListName, id);

  const creating: RecordWrites<T>['creating'] = (given, extra) => {
    const fields = Object.entries(given as Fields).filter(([, value]) => value !== undefined);
    const body = { id: newId(), ...Object.fromEntries(fields) };
    const filled = Object.entries({ ...(typeof defaults === 'function' ? defaults() : defaults) });
    const shown = {
      ministryId: useSession.getState().profile?.ministry.id,
      ...Object.fromEntries(filled.filter(([field]) => !(field in body))),
      ...extra,
    };
    return {
      route: `${things}.create` as RouteName,
      body,
      shown,
      label: label('add', { ...body, ...shown }),
    };
  };

  const removing = (id: string): Write => ({
    route: `${things}.remove` as RouteName,
    params: { id },
    label: label('delete', current(id)),
  });

  return {
    creating,
    removing,
    create(body, shown) {
      const write = creating(body, shown);
      save(write);
      return write.body.id;
    },
    update(id, changes, shown) {
      const body = changes as Fields;
      if (Object.values(body).every((value) => value === undefined)) return;
      const route = `${things}.update` as RouteName;
      save({
        route,
        params: { id },
        body,
        shown: shown as Fields | undefined,
        label: label('change', current(id)),
      });
    },
    remove: (id) => save(removing(id)),
  };
}

/** The fields of `after` that differ from `before`: what an edit form passes to `update`. */
export function changedFields<Values extends object>(before: object, after: Values): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify((before as Fields)[field]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
