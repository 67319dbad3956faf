import type { Layout } from '@ymd/core/contract/reports';
import { checkFields } from '@ymd/core/reports/columns';
import type { Store } from '../db/store';
import type { Body } from './context';

export async function createLayout(store: Store, body: Body<'layouts.create'>): Promise<Layout> {
  checkFields(body.fields, (await store.snapshot()).checklists);
  return store.layouts.create(body);
}

export async function updateLayout(store: Store, id: string, body: Body<'layouts.update'>): Promise<Layout> {
  checkFields(body.fields ?? [], (await store.snapshot()).checklists);
  return store.layouts.update(id, body);
}
