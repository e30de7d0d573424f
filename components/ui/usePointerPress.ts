import { useEffect, useState } from 'react';
import type { PointerEvent } from 'react-native';
import { PRESS } from '@/components/ui/motion';

const PRIMARY_BUTTON = 0;

/**
 * A browser focuses a touched control with emulated mouse events, which delay
 * the click. This cancels them and focuses the control as the touch starts.
 */
function focusWithoutMouseEvents(event: PointerEvent): void {
  // Otherwise `focus()` would draw a focus ring, or hide the keyboard when a scroll starts.
  if (!document.activeElement?.matches(':focus:not(:focus-visible)')) return;
  event.preventDefault();
  if (event.currentTarget instanceof HTMLElement)
    event.currentTarget.focus({ preventScroll: true });
}

/** Tracks a press in a browser. Replaces `:active`, which Chromium applies to a short touch only when it ends. */
export function usePointerPress() {
  const [isPressed, setIsPressed] = useState(false);

  useEffect(() => {
    if (!isPressed) return;
    const endPress = () => setIsPressed(false);
    // The delay keeps a render out of the time between the release and the click.
    const handleRelease = () => setTimeout(endPress, PRESS.durationMs);
    window.addEventListener('pointerup', handleRelease);
    window.addEventListener('pointercancel', endPress);
    return () => {
      window.removeEventListener('pointerup', handleRelease);
      window.removeEventListener('pointercancel', endPress);
    };
  }, [isPressed]);

  function handlePointerDown(event: PointerEvent) {
    const { button, pointerType } = event.nativeEvent;
    setIsPressed(button === PRIMARY_BUTTON);
    if (pointerType === 'touch') focusWithoutMouseEvents(event);
  }

  return { isPressed, handlePointerDown };
}
