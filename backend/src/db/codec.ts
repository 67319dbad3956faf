import type { Cell, Row } from './database';

export type ColumnType = 'plain' | 'flag' | 'instant' | 'json';

export const columnName = (field: string): string =>
  field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
export const isoInstant = (milliseconds: number): string => new Date(milliseconds).toISOString();

const WRITE: Record<ColumnType, (value: unknown) => Cell> = {
  plain: (value) => value as Cell,
  flag: (value) => (value ? 1 : 0),
  instant: (value) => Date.parse(value as string),
  json: (value) => JSON.stringify(value),
};
const READ: Record<Exclude<ColumnType, 'plain'>, (cell: Cell) => unknown> = {
  flag: (cell) => cell === 1,
  instant: (cell) => isoInstant(cell as number),
  json: (cell) => JSON.parse(cell as string),
};

/** Turns a record's fields into a row's columns and back, the same way on both engines. */
export class Codec<Shape> {
  private readonly columns: { field: string; column: string; type: ColumnType }[];
  private readonly blank: Record<string, unknown>;

  constructor(types: Record<keyof Shape & string, ColumnType>) {
    this.columns = Object.entries<ColumnType>(types).map(([field, type]) => ({
      field,
      column: columnName(field),
      type,
    }));
    this.blank = Object.fromEntries(this.columns.map(({ field }) => [field, null]));
  }

  /** Fields that are undefined, or not this record's, are left out. */
  toRow(fields: Partial<Shape>): Row {
    const row: Row = {};
    for (const { field, column, type } of this.columns) {
      const value = (fields as Record<string, unknown>)[field];
      if (value !== undefined) row[column] = WRITE[type](value);
    }
    return row;
  }

  fromRow(row: Row): Shape {
    // Adding this many keys one by one would leave a slow dictionary object; a copy has them all already.
    const record = { ...this.blank };
    for (const { field, column, type } of this.columns) {
      const cell = row[column] as Cell;
      record[field] = type === 'plain' ? cell : READ[type](cell);
    }
    return record as Shape;
  }
}
