import type { RuleField } from '../../contract/groups';
import { ATTENDANCE_FIELDS } from './attendance';
import { CARE_FIELDS } from './care';
import type { FieldDefinition } from './definition';
import { STUDENT_FIELDS } from './student';

/** Everything about each rule field. Validation, evaluation, explanations and the editor read only this. */
export const FIELDS: Record<RuleField, FieldDefinition> = {
  ...ATTENDANCE_FIELDS,
  ...STUDENT_FIELDS,
  ...CARE_FIELDS,
};

/** Whether a field takes a window of weeks, or a series. */
export function takes(field: RuleField, option: 'weeks' | 'series'): boolean {
  return FIELDS[field].sentence.includes(`{${option}}`);
}
