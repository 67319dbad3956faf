import type { Snapshot } from '@ymd/core/attendance/snapshot';
import type { Day } from '@ymd/core/calendar/days';
import { dayOf } from '@ymd/core/calendar/zones';
import type { Ministry } from '@ymd/core/contract/accounts';
import type { AuditAction, AuditEntry } from '@ymd/core/contract/server';
import { AccountTable } from './accounts';
import { AttendanceTable } from './attendance';
import { BulkTables } from './imports';
import { type Kind, KINDS, type Stored } from './kinds';
import { deleteMinistry, updateMinistry } from './ministries';
import { PhotoTable } from './photos';
import { ReceiptTable } from './receipts';
import { RecordTable } from './records';
import type { Scope } from './scope';
import { type SetKind, SETS, SetTable } from './sets';

type Records = {
  [Name in keyof typeof KINDS]: (typeof KINDS)[Name] extends Kind<infer Item extends Stored>
    ? RecordTable<Item>
    : never;
};
type Sets = {
  [Name in keyof typeof SETS]: (typeof SETS)[Name] extends SetKind<infer Fields extends object>
    ? SetTable<Fields>
    : never;
};

/** All that a service may touch: one ministry's data and, in a write, one transaction. */
export interface Store extends Records, Sets {
  ministry: Ministry;
  /** The server's clock, in epoch milliseconds, and the ministry's date at it. */
  now: number;
  today: Day;
  attendance: AttendanceTable;
  photos: PhotoTable;
  accounts: AccountTable;
  receipts: ReceiptTable;
  bulk: BulkTables;
  /** The ministry as it stands, this transaction's own writes included. */
  snapshot(): Promise<Snapshot>;
  /** Adds to the log that admins read. Only in a write. */
  audit(
    staffId: string,
    action: AuditAction,
    subjectId?: string | null,
    detail?: AuditEntry['detail'],
  ): Promise<void>;
  updateMinistry(changes: Parameters<typeof updateMinistry>[1]): Promise<Ministry>;
  deleteMinistry(): Promise<void>;
}

export function createStore(scope: Scope, ministry: Ministry, snapshot: () => Promise<Snapshot>): Store {
  const tables = Object.fromEntries([
    ...Object.entries(KINDS).map(([name, kind]) => [name, new RecordTable(scope, kind as Kind<Stored>)]),
    ...Object.entries(SETS).map(([name, kind]) => [name, new SetTable(scope, kind as SetKind<object>)]),
  ]) as Records & Sets;
  return {
    ministry,
    now: scope.now,
    today: dayOf(scope.now, ministry.timeZone),
    attendance: new AttendanceTable(scope),
    photos: new PhotoTable(scope),
    accounts: new AccountTable(scope),
    receipts: new ReceiptTable(scope),
    bulk: new BulkTables(scope),
    snapshot,
    audit: async (staffId, action, subjectId = null, detail = {}) => {
      await tables.auditEntries.create({ staffId, action, subjectId, detail });
    },
    updateMinistry: (changes) => updateMinistry(scope, changes),
    deleteMinistry: () => deleteMinistry(scope),
    // Last, since V8 is slow to add keys after a spread, and every request makes a store.
    ...tables,
  };
}
