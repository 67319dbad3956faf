import type { LeadershipSummary } from '@ymd/core/contract/trends';
import { type Html, html } from '@ymd/core/reports/html';
import { Plot } from '@ymd/core/trends/chart';
import { palettes } from '@/constants/theme';
import { axisDate, formatRange, headlineOf, lastYearOf } from '@/lib/figures';
import { t } from '@/lib/i18n';
import { type PrintedPage, printedPage } from '@/lib/printedPage';
import { averageRows, type Fact, factsOf } from './summaryFigures';

const ink = palettes.light;
const FRAME = { left: 40, right: 670, top: 10, bottom: 190 };
const DATES_ON_AXIS = 7;

// prettier-ignore
function chart({ points, yearAgo }: LeadershipSummary): Html {
  const all = points.map(({ attendance }) => attendance);
  const settled = points.map(({ attendance, partial }) => (partial ? null : attendance));
  const before = lastYearOf(yearAgo, 'attendance');
  const plot = new Plot(FRAME, points.length, [all, before]);
  const dot = (week: number, value: number | null | undefined, stroke: string, fill = stroke): Html | null =>
    value == null ? null : html`<circle cx="${plot.x(week)}" cy="${plot.y(value)}" r="3" stroke="${stroke}" fill="${fill}"/>`;
  const soFar = points.findIndex(({ partial }) => partial);
  return html`<svg viewBox="0 0 700 215" width="100%" role="img" aria-label="${t('trends.summary.byWeek')}" font-size="11" fill="${ink.body}">
${plot.ticks.map((tick) => html`<path d="M${FRAME.left} ${plot.y(tick)}H${FRAME.right}" stroke="${ink.fill}"/><text x="${FRAME.left - 8}" y="${plot.y(tick) + 4}" text-anchor="end">${tick}</text>`)}
${plot.labelledWeeks(DATES_ON_AXIS).map((week) => html`<text x="${plot.x(week)}" y="210" text-anchor="middle">${axisDate(points, week)}</text>`)}
<path d="${plot.line(before)}" fill="none" stroke="${ink.outline}" stroke-width="1.5" stroke-dasharray="4 4"/>
${plot.loneWeeks(before).map((week) => dot(week, before[week], ink.outline))}
<path d="${plot.line(settled)}" fill="none" stroke="${ink.primary}" stroke-width="2.5" stroke-linejoin="round"/>
${plot.loneWeeks(settled).map((week) => dot(week, settled[week], ink.primary))}
${dot(soFar, all[soFar], ink.primary, ink.card)}
</svg>`;
}

const row = (label: string, ...figures: (string | number | null)[]): Html =>
  html`<tr>
    <th scope="row">${label}</th>
    ${figures.map((figure) => html`<td class="number">${figure ?? t('trends.noFigure')}</td>`)}
  </tr>`;

// prettier-ignore
const factTable = (facts: Fact[]): Html => html`<table><tbody>${facts.map(({ label, value }) => row(label, value))}</tbody></table>`;

/** The page for church leadership. `html` escapes every name that goes into it. */
export function summaryPage(summary: LeadershipSummary, ministryName: string): PrintedPage {
  const { sentence, basis } = headlineOf(summary.comparison);
  const columns = [
    t('trends.summary.eventsColumn'),
    t('trends.average'),
    t('trends.summary.previous'),
    t('trends.lastYear'),
  ];
  const facts = factsOf(summary);
  const half = Math.ceil(facts.length / 2);
  // prettier-ignore
  const body = html`<h2>${sentence}</h2><p class="muted">${basis}</p>
<h2>${t('trends.summary.averages')}</h2>
<table><thead><tr><th>${t('trends.summary.series')}</th>${columns.map((label) => html`<th class="number">${label}</th>`)}</tr></thead>
<tbody>${averageRows(summary).map(({ label, events, average, previous, yearAgo }) => row(label, events, average, previous, yearAgo))}</tbody></table>
<p class="muted">${t('trends.summary.finishedWeeks')}</p>
<h2>${t('trends.summary.byWeek')}</h2>${chart(summary)}<p class="muted">${t('trends.summary.legend')}</p>
<h2>${t('trends.summary.atAGlance')}</h2>
<div style="display: flex; gap: 18pt">${[facts.slice(0, half), facts.slice(half)].map(factTable)}</div>`;
  const subtitle = t('trends.summary.subtitle', { range: formatRange(summary.range) });
  return printedPage({ title: ministryName, subtitle, body });
}
