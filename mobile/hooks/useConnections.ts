import { isoDay } from '@ymd/core/calendar/days';
import type { Connection } from '@ymd/core/contract/roster';
import { t } from '@/lib/i18n';
import { save, write } from '@/stores/writes';
import { nameOf } from './nameOf';
import { type List, useList } from './useList';
import { currentDay } from './useToday';

export function useConnections(): List<Connection> {
  return useList('connections.list');
}

export function setConnected(staffId: string, studentId: string, connected: boolean): void {
  const names = { staff: nameOf('staff.list', staffId), student: nameOf('students.list', studentId) };
  save(
    write(
      connected ? 'staffStudents.add' : 'staffStudents.remove',
      { params: { id: staffId, studentId } },
      t(connected ? 'sync.labels.connect' : 'sync.labels.disconnect', names),
      { staffId, studentId, since: isoDay(currentDay()) },
    ),
  );
}
