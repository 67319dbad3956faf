export const IMPORT_KINDS = ['roster', 'attendance'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/**
 * The usual spellings of each column, best first, apart by "|". One table serves every source: case,
 * spaces and punctuation are ignored, and so are the words that turn a heading into a question.
 */
export const SPELLINGS = {
  firstName: 'first name|first|fname|forename|given name|christian name|name first',
  lastName: 'last name|last|lname|surname|family name|name last',
  name: 'full name|name|first and last name|first last name|first last|last first|last name first name|name last first|student|child|youth|teen|person|display name|attendee|participant|member|names|students',
  preferredName: 'preferred name|preferred first name|goes by|nickname|known as|name go by|preferred',
  gender: 'gender|sex|m f|male female|male or female|boy girl|boy or girl',
  birthDate: 'birth date|date of birth|date birth|dob|birthday|bday|born',
  birthYear: 'birth year',
  birthMonth: 'birth month',
  birthDay: 'day of birth',
  grade: 'grade|grade level|school grade|grade school|gr|year group',
  graduationYear: 'graduation year|grad year|class of',
  school: 'school|school name|name school|high school|middle school',
  phone: 'mobile|mobile phone|cell|cell phone|phone|telephone|tel|contact phone|contact number',
  email: 'email|personal email|home email|contact email|mail',
  notes: 'notes|note|comments|comment',
  active: 'active|status',
  alreadyAttending: 'already attending',
  doNotText: 'do not text',
  addedOn: 'added to roster',
  studentId: 'student id|person id|breeze id|individual id|member id',
  household: 'household id|family id|household|family|household name',
  householdRole: 'household role|family role|family position|household position',
  isChild: 'is child',
  address: 'address 1|street address|home address street line 1|address',
  date: 'date|event date|attendance date|date attended|meeting date|session date|service date|check in date|checked in|checked in at|check in|check in time|date time|start|day|week of|week|timestamp',
  startTime: 'start time|time',
  eventName: 'event name|event|gathering|meeting|service|program|activity|session',
  series: 'series|series name',
  eventId: 'event id',
  present: 'present|attended|attendance status|here|status',
  headcount:
    'headcount|attendance|total attendance|total|count|attendees|number of students|number present|student count|guests',
} as const;

/** What a heading can say about a parent, once the word for the parent is taken out. */
export const PARENT_SPELLINGS = {
  Name: 'full name|name|names|first and last name|first last name|',
  FirstName: SPELLINGS.firstName,
  LastName: SPELLINGS.lastName,
  Phone: `${SPELLINGS.phone}|number|home phone`,
  Email: SPELLINGS.email,
  Relation: 'relation|relationship',
  DoNotText: SPELLINGS.doNotText,
} as const;

export type OwnField = keyof typeof SPELLINGS;
export type ParentPart = keyof typeof PARENT_SPELLINGS;
export const PARENT_SLOTS = [1, 2, 3, 4] as const;
export type ParentSlot = (typeof PARENT_SLOTS)[number];
export type Field = OwnField | `parent${ParentSlot}${ParentPart}`;

const PARENT_FIELDS = PARENT_SLOTS.flatMap((slot) =>
  (Object.keys(PARENT_SPELLINGS) as ParentPart[]).map((part): Field => `parent${slot}${part}`),
);

// prettier-ignore
export const FIELDS_OF: Record<ImportKind, readonly Field[]> = {
  roster: [
    'firstName', 'lastName', 'name', 'preferredName', 'gender', 'grade', 'graduationYear', 'school',
    'birthDate', 'birthYear', 'birthMonth', 'birthDay', 'phone', 'email', 'notes',
    'household', 'householdRole', 'isChild', 'address',
    'active', 'alreadyAttending', 'doNotText', 'addedOn', 'studentId',
    ...PARENT_FIELDS,
  ],
  attendance: [
    'firstName', 'lastName', 'name', 'date', 'startTime', 'eventName', 'series', 'present', 'headcount',
    'grade', 'birthDate', 'studentId', 'eventId',
  ],
};

/** A column of a names × dates grid. Its heading is the date, and unlike a field it can repeat. */
export const DATE_COLUMN = 'dateColumn';
export type Reading = Field | typeof DATE_COLUMN;
export const READINGS: readonly Reading[] = [
  ...(Object.keys(SPELLINGS) as OwnField[]),
  ...PARENT_FIELDS,
  DATE_COLUMN,
];
