import type { Day } from '@ymd/core/calendar/days';
import { type Student, STUDENT_DEFAULTS, studentFields } from '@ymd/core/contract/roster';
import { birthDateBy, phoneIn } from '@ymd/core/contract/values';
import { displayPhone } from '@ymd/core/people/phones';
import type { z } from 'zod';

const editable = studentFields.omit({ active: true });

export type StudentValues = z.input<typeof editable>;
export type StudentDraft = z.output<typeof editable>;

export function studentSchema(region: string, today: Day): z.ZodType<StudentDraft, StudentValues> {
  return editable.extend({ phone: phoneIn(region), birthDate: birthDateBy(today) });
}

export function studentValues(student: Student | undefined, region: string): StudentValues {
  const from = student ?? { ...STUDENT_DEFAULTS, firstName: '', lastName: '' };
  // Blank text is held as '', so that typing and deleting again does not count as a change.
  return {
    ...from,
    preferredName: from.preferredName ?? '',
    phone: from.phone ? displayPhone(from.phone, region) : '',
    email: from.email ?? '',
    notes: from.notes ?? '',
  };
}
