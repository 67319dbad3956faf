import type { FieldName } from './fields';

interface ReadyLayout {
  fields: readonly FieldName[];
  /** The group's own checklist items follow the name. */
  withChecklists?: true;
}

/** Notes are in none of these: they are put on paper only by someone who asks for them. */
export const READY_LAYOUTS = {
  contactSheet: { fields: ['name', 'phone', 'grade', 'school', 'email', 'parents'] },
  attendanceGrid: { fields: ['name', 'attendanceRate', 'attendanceGrid', 'timesAttended'] },
  followUp: {
    fields: [
      'name',
      'lastContactedOn',
      'cameBack',
      'lastContactedBy',
      'lastAttendedOn',
      'weeksMissed',
      'connectedStaff',
    ],
  },
  tripList: { fields: ['name', 'grade', 'phone', 'parentPhones'], withChecklists: true },
} as const satisfies Record<string, ReadyLayout>;

export type ReadyLayoutName = keyof typeof READY_LAYOUTS;

/** `itemFields` are those of the group's checklists, and none for a list of names. */
export function readyFields(name: ReadyLayoutName, itemFields: readonly string[]): string[] {
  const { fields, withChecklists }: ReadyLayout = READY_LAYOUTS[name];
  return [...fields.slice(0, 1), ...(withChecklists ? itemFields : []), ...fields.slice(1)];
}
