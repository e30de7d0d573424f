import type { KeyboardEvent } from 'react';

/** Browsers offer only a full vibration, which is too strong for a press. */
export function playPressHaptic(): void {}

/** react-native-web handles Space only for the button role. */
export function getSpaceKeyProps(onActivate: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onActivate();
    },
  };
}
