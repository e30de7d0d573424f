import type { ReactNode } from 'react';
import { PRESS } from '@/components/ui/motion';

const PRESSABLE_CSS = `
[data-pressable] { cursor: pointer; touch-action: manipulation; }
[data-pressable][data-pressed='true'] { opacity: ${PRESS.opacity}; }
@media (prefers-reduced-motion: no-preference) {
  [data-pressable='control'][data-pressed='false'] { transition: transform ${PRESS.durationMs}ms; }
  [data-pressable='control'][data-pressed='true'] { transform: scale(${PRESS.scale}); }
}`;

/** Styles `PressableScale`. Browsers need no root view, which keeps gesture-handler out of the entry chunk. */
export function GestureRoot({ children }: { children: ReactNode }) {
  return (
    <>
      <style>{PRESSABLE_CSS}</style>
      {children}
    </>
  );
}
