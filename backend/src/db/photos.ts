import type { Row } from './database';
import type { Scope } from './scope';

/** One ministry's photos, one for each student at most. Erasing a student takes theirs along. */
export class PhotoTable {
  constructor(private readonly scope: Scope) {}

  async find(key: string): Promise<Buffer | undefined> {
    const row = (await this.scope
      .select('photos')
      .select('jpeg')
      .where('key', '=', key)
      .executeTakeFirst()) as Row | undefined;
    return row?.jpeg as Buffer | undefined;
  }

  /** Replaces the student's photo. */
  async put(studentId: string, key: string, jpeg: Buffer): Promise<void> {
    await this.scope.insert('photos', [{ student_id: studentId, key, jpeg }], ['student_id']);
  }

  async remove(studentId: string): Promise<void> {
    await this.scope.delete('photos').where('student_id', '=', studentId).execute();
  }

  /** Gives a photo to a student who has none. */
  async transfer(fromId: string, toId: string): Promise<void> {
    await this.scope.update('photos').set({ student_id: toId }).where('student_id', '=', fromId).execute();
  }
}
