/** The browser's font size setting, over its default. Sizes in pixels ignore it, so the app applies it. */
function readTextScale(): number {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.fontSize = 'medium';
  const size = parseFloat(getComputedStyle(probe).fontSize);
  probe.remove();
  return Math.max(1, size / 16);
}

export const addedTextScale: number = readTextScale();
