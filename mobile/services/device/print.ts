import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { File } from 'expo-file-system';
import type { PrintedPage } from '@/lib/printedPage';
import { runErrand } from './away';
import { shareFile } from './files';

/** iOS takes margins from here, in points. Android takes them from the page's `@page` rule. */
const margins = { top: 36, right: 36, bottom: 36, left: 36 };

/** What iOS rejects with when the person closes the print window without printing. */
const CLOSED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print window. */
export async function printPage({ source, landscape }: PrintedPage): Promise<void> {
  try {
    const orientation = landscape ? Orientation.landscape : Orientation.portrait;
    await runErrand(() => printAsync({ html: source, orientation, margins }));
  } catch (error) {
    if ((error as { code?: string }).code !== CLOSED) throw error;
  }
}

/** Opens the share sheet with the page as a PDF. */
export async function sharePdf({ source, landscape }: PrintedPage, name: string): Promise<void> {
  const size = landscape ? { width: 792, height: 612 } : {};
  const rendered = new File((await printToFileAsync({ html: source, margins, ...size })).uri);
  const content = await rendered.bytes();
  // Only the copy among the exports is deleted later.
  rendered.delete();
  await shareFile({ name, mimeType: 'application/pdf', content });
}
