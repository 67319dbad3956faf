// Plain JavaScript, because a worker thread starts without the loader that runs TypeScript in development.
import { parentPort, workerData } from 'node:worker_threads';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

/** A date cell is a wall time given as UTC, and can fall a millisecond short of it. */
function dateText(date) {
  const iso = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const time = iso.slice(11, 16);
  // A cell that holds only a time counts from the spreadsheet's day zero.
  if (/^(1899-12-3|1904-01-01)/.test(iso)) return time;
  return time === '00:00' ? iso.slice(0, 10) : `${iso.slice(0, 10)} ${time}`;
}

const cellText = (cell) =>
  cell instanceof Date ? (Number.isNaN(cell.getTime()) ? '#VALUE!' : dateText(cell)) : cell;

// Each sheet goes back as CSV: one string crosses between threads far faster than its cells would.
const sheets = await readWorkbook(workerData);
parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({
    name: sheet,
    text: Papa.unparse(
      data.map((row) => row.map(cellText)),
      { newline: '\n' },
    ),
  })),
);
