import { createContext } from 'react';
import type { Attendance } from '@/hooks/useRoll';

/** All that a tap changes. Only the rows and the count read it, so the rest of the roll is not drawn again. */
export const AttendanceContext = createContext<Attendance>({ present: new Set(), students: 0, staff: 0 });
