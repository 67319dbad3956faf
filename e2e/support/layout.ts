import type { Page } from '@playwright/test';

/** Sets the browser's font size, which the app follows as it does a phone's: text grows, and boxes do not. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}

/** Runs in the page. A string, since tsx would add helpers of its own to a function. */
const FIND_LAYOUT_PROBLEMS = `{
  const problems = [];
  // A covered screen keeps its boxes.
  const shown = (element) => element.checkVisibility({ visibilityProperty: true });
  const cutOff = (box, from) => {
    for (let parent = from; parent; parent = parent.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(parent);
      if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis') return false;
      const { left, right } = parent.getBoundingClientRect();
      if (overflowX === 'hidden' && (box.left < left - 1 || box.right > right + 1)) return true;
    }
    return false;
  };
  const rectsOf = (node, from, to) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!shown(node.parentElement)) continue;
    for (const { 0: word, index } of node.data.matchAll(/\\S+/g)) {
      const rects = rectsOf(node, index, index + word.length);
      if (rects.some((box) => cutOff(box, node.parentElement))) problems.push('cut off: ' + node.data);
      else if (/^[\\p{L}\\d]{1,8}$/u.test(word) && rects.some(({ top }) => top > rects[0].top + 1))
        problems.push('no room for "' + word + '": ' + node.data);
    }
  }
  for (const control of document.querySelectorAll('button, input, textarea, [role=checkbox], [role=radio]')) {
    const box = control.getBoundingClientRect();
    if (shown(control) && cutOff(box, control.parentElement))
      problems.push('cut off: ' + (control.ariaLabel ?? control.textContent));
  }
  [...new Set(problems)];
}`;

/** Text and controls that run off the side, and short words that had to break for want of room. */
export function layoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(FIND_LAYOUT_PROBLEMS);
}
