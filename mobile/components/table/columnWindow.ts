/** How far beyond the screen, in points, columns are drawn on each side. */
const MARGIN = 1200;

/** The window moves in steps of this many points, so that scrolling sideways seldom redraws the rows. */
export const WINDOW_STEP = 600;

export interface ColumnWindow {
  /** The positions of the columns to draw, and the width of those left out before them. */
  first: number;
  end: number;
  before: number;
}

/** Years of attendance make a thousand columns, of which only those near the screen are drawn. */
export function columnWindow(widths: readonly number[], offset: number, screenWidth: number): ColumnWindow {
  const shown = { first: 0, end: 0, before: 0 };
  let left = 0;
  for (const width of widths) {
    if (left + width < offset - MARGIN)
      Object.assign(shown, { first: shown.first + 1, before: left + width });
    if (left < offset + screenWidth + MARGIN) shown.end++;
    left += width;
  }
  return shown;
}
