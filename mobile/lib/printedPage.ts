import { type Html, html } from '@ymd/core/reports/html';
import { palettes } from '@/constants/theme';

export interface PrintedPage {
  source: string;
  landscape: boolean;
}

interface PageParts {
  title: string;
  subtitle: string;
  body: Html;
  landscape?: boolean;
}

/** Paper is always light. */
const ink = palettes.light;

/** A whole page for the printer, with styles for headings and tables. It loads nothing and runs nothing. */
export function printedPage({ title, subtitle, body, landscape = false }: PageParts): PrintedPage {
  // prettier-ignore
  const { source } = html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  @page { size: ${landscape ? 'landscape' : 'portrait'}; margin: 12mm; }
  body { margin: 0; color: ${ink.strong}; font: 10pt/1.35 system-ui, sans-serif; }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
  .muted { color: ${ink.body}; }
  header p { margin: 2pt 0 10pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 5pt; border-bottom: 0.5pt solid ${ink.outline}; text-align: left; white-space: pre-line; }
  thead th { border-bottom: 1.5pt solid ${ink.strong}; font-size: 8.5pt; vertical-align: bottom; }
  .number { text-align: right; }
  .mark { text-align: center; }
  .report { font-size: 9pt; }
  .report .mark { padding-inline: 2pt; }
  .event { display: block; max-width: 29pt; margin: auto; overflow: hidden; font-size: 6pt; font-weight: normal; white-space: nowrap; text-overflow: ellipsis; }
  .report .tally { width: 1%; }
  td.tally, td.phone, td.date { white-space: nowrap; }
  td.longText { min-width: 120pt; overflow-wrap: anywhere; }
</style>
</head>
<body><header><h1>${title}</h1><p class="muted">${subtitle}</p></header>${body}</body>
</html>`;
  return { source, landscape };
}
