import { parentsByStudent, type Snapshot } from '../attendance/snapshot';
import { isoDay } from '../calendar/days';
import { byId } from '../memo';
import type { CsvCell } from '../reports/csv';
import { type Columns, phoneCell, type Piece, tableFile, yesNo } from './exportTable';
import { PARENT_SLOTS } from './fields';

type Student = Snapshot['students'][number];

function parentColumns(snapshot: Snapshot): Columns<Student> {
  const parents = parentsByStudent(snapshot.parents);
  const most = [...parents.values()].reduce((count, { length }) => Math.max(count, length), 1);
  const slots = PARENT_SLOTS.slice(0, most).map((slot): Columns<Student> => {
    const of = (cell: (parent: Snapshot['parents'][number]) => CsvCell) => (student: Student) => {
      const parent = parents.get(student.id)?.[slot - 1];
      return parent && cell(parent);
    };
    return {
      [`Parent ${slot} first name`]: of((parent) => parent.firstName),
      [`Parent ${slot} last name`]: of((parent) => parent.lastName),
      [`Parent ${slot} phone`]: of((parent) => phoneCell(parent.phone, snapshot)),
      [`Parent ${slot} email`]: of((parent) => parent.email),
      [`Parent ${slot} relation`]: of((parent) => parent.relation),
      [`Parent ${slot} do not text`]: of((parent) => yesNo(parent.doNotText)),
    };
  });
  return Object.assign({}, ...slots);
}

/** Every student, under headings that the import reads. The id is what keeps namesakes apart. */
export function rosterFile(snapshot: Snapshot): Iterable<Piece> {
  return tableFile('roster.csv', snapshot.students, {
    'First name': (student) => student.firstName,
    'Last name': (student) => student.lastName,
    'Preferred name': (student) => student.preferredName,
    Gender: (student) => student.gender,
    Grade: (student) => student.grade,
    School: (student) => byId(snapshot.schools).get(student.schoolId ?? '')?.name,
    'Birth date': (student) => student.birthDate,
    Phone: (student) => phoneCell(student.phone, snapshot),
    Email: (student) => student.email,
    Notes: (student) => student.notes,
    Active: (student) => yesNo(student.active),
    'Already attending': (student) => yesNo(student.alreadyAttending),
    'Do not text': (student) => yesNo(student.doNotText),
    'Added to roster': (student) => isoDay(student.addedOn),
    ...parentColumns(snapshot),
    'Student ID': (student) => student.id,
  });
}
