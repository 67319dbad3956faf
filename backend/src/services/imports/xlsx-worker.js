// Plain JavaScript, because a worker thread starts without the loader that runs TypeScript in development.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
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

const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;
const bufferOf = ({ buffer, byteOffset, length }) => Buffer.from(buffer, byteOffset, length);

/** The reader gives a formula's error as an empty cell. Retyped as a formula's text, it stays `#REF!` and is listed. */
function withErrorsAsText(bytes) {
  const files = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const withErrors = Object.keys(files).filter((name) => bufferOf(files[name]).includes('v>#'));
  for (const name of withErrors)
    files[name] = Buffer.from(
      bufferOf(files[name]).toString('latin1').replace(ERROR_CELL, '$1str'),
      'latin1',
    );
  return withErrors.length > 0 ? zipSync(files, { level: 0 }) : bytes;
}

// Each sheet goes back as CSV: one string crosses between threads far faster than its cells would.
const sheets = await readWorkbook(withErrorsAsText(workerData));
parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({
    name: sheet,
    text: Papa.unparse(
      data.map((row) => row.map(cellText)),
      { newline: '\n' },
    ),
  })),
);
