import type { Sheet } from './report';

/**
 * A sheet as the JSON of a `Report`, a row at a time. A grid repeats its long keys in every row, so writing each
 * key once here is several times quicker than making objects for `JSON.stringify`.
 */
export function* reportJson({ columns, students, cellsOf }: Sheet): Generator<string> {
  const keys = columns.map(({ key }) => `,${JSON.stringify(key)}:`);
  // Joined, not added: V8 would keep a sum as its two halves, and walk them again for every cell.
  const yes = keys.map((key) => [key, true].join(''));
  const no = keys.map((key) => [key, false].join(''));
  yield `{"columns":${JSON.stringify(columns)},"rows":[`;
  for (const [index, student] of students.entries()) {
    let row = `${index === 0 ? '' : ','}{"studentId":${JSON.stringify(student.id)}`;
    cellsOf(student).forEach((cell, at) => {
      row += cell === false ? no[at] : cell === true ? yes[at] : keys[at] + JSON.stringify(cell);
    });
    yield `${row}}`;
  }
  yield ']}';
}
