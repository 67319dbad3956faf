import { type ReactElement, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const FOCUSABLE = 'button:not([disabled]), input, textarea, [tabindex="0"]';

/** Takes the keyboard's focus, keeps Tab inside, and hands the focus back on closing. */
export function ModalRegion(props: ViewProps): ReactElement {
  const view = useRef<View>(null);

  useEffect(() => {
    const region = view.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    if (!region.contains(opener)) region.focus({ preventScroll: true });

    const wrapTab = (event: KeyboardEvent): void => {
      if (event.key !== 'Tab') return;
      const stops = [...region.querySelectorAll<HTMLElement>(FOCUSABLE)];
      if (event.shiftKey) stops.reverse();
      if (event.target !== stops.at(-1) && event.target !== region) return;
      event.preventDefault();
      stops[0]?.focus();
    };
    region.addEventListener('keydown', wrapTab, true);
    return () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, []);

  return (
    <View
      ref={view}
      role="dialog"
      aria-modal
      tabIndex={-1}
      {...props}
      className={`outline-none ${props.className}`}
    />
  );
}
