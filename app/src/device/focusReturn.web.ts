import { useEffect, useRef } from 'react';

/** Props for a screen's root that give the keyboard its place back when the screen is shown again. */
export function useFocusReturn(shown: boolean): object {
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    if (shown && document.activeElement === document.body) last.current?.focus({ preventScroll: true });
  }, [shown]);
  return {
    onFocus: ({ target }: { target: HTMLElement }) => {
      last.current = target.matches(':focus-visible:not(input, textarea)') ? target : null;
    },
  };
}
