import type { PrintedPage } from '@/lib/printedPage';

/** Opens the browser's print window on a hidden frame, in which no script can run. */
export function printPage({ source }: PrintedPage): Promise<void> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  // Not `display: none`: some browsers print such a frame blank.
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  frame.srcdoc = source;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** A browser's print window offers "Save as PDF", and names the file itself. */
export const sharePdf: (page: PrintedPage, name: string) => Promise<void> = printPage;
