import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { LIMITS } from '@ymd/core/contract/limits';
import { invalid, Refusal } from '@ymd/core/contract/refusal';
import { unzipSync } from 'fflate';

/** One stray cell far from the table makes the reader fill all the cells between, so it gets a thread that can be stopped. */
const WORKER = { maxOldGenerationSizeMb: 320, timeoutMs: 90_000 };

export const SAVE_AS = 'Save it as CSV or .xlsx and choose that file.';
const damaged = (): Refusal =>
  invalid(`This workbook is damaged. Open it in your spreadsheet program. ${SAVE_AS}`, 'file');
export const tooBig = (message: string): Refusal => new Refusal(413, 'too_large', message, 'file');

/** Reads only the zip's table of contents. */
function checkContents(bytes: Buffer): void {
  let size = 0;
  let isWorkbook = false;
  try {
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        size += originalSize;
        isWorkbook ||= name === 'xl/workbook.xml';
        return false;
      },
    });
  } catch {
    throw damaged();
  }
  if (!isWorkbook)
    throw invalid(
      `This is a zip, or a Numbers or OpenDocument file. Unzip it, or open it in its own program. ${SAVE_AS}`,
      'file',
    );
  if (size > LIMITS.importUnzippedBytes)
    throw tooBig(
      `This workbook is over ${LIMITS.importUnzippedBytes / 2 ** 20} MB once unzipped. Save the sheet you need as CSV, or split it.`,
    );
}

/** Each sheet of an .xlsx file, as CSV. */
export async function readWorkbook(bytes: Buffer): Promise<{ name: string; text: string }[]> {
  checkContents(bytes);
  const { maxOldGenerationSizeMb, timeoutMs } = WORKER;
  const worker = new Worker(new URL('./xlsx-worker.js', import.meta.url), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb },
  });
  try {
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    return sheets;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR')
      throw tooBig(
        'This workbook has too many cells. Copy the table alone into a new one, or save it as CSV.',
      );
    throw code?.endsWith('MODULE_NOT_FOUND') ? error : damaged();
  } finally {
    await worker.terminate();
  }
}
