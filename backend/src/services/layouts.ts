import type { Layout } from '@ymd/core/contract/reports';
import { checkFields } from '@ymd/core/reports/columns';
import type { Store } from '../db/store';
import type { Body } from './context';

export async function createLayout(store: Store, body: Body<'layouts.create'>): Promise<Layout> {
  checkFields(body.fields, (await store.snapshot()).checklists);
  return store.layouts.create(body);
}

/** A layout may keep a field whose checklist item was removed since, or it could not be saved as it was read. */
export async function updateLayout(store: Store, id: string, body: Body<'layouts.update'>): Promise<Layout> {
  const { fields: held } = await store.layouts.get(id);
  const added = (body.fields ?? []).filter((field) => !held.includes(field));
  checkFields(added, (await store.snapshot()).checklists);
  return store.layouts.update(id, body);
}
