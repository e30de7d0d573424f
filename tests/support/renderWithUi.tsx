import '@/lib/i18n';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { UiProvider } from '@/components/ui/UiProvider';

/** Renders `element` inside `UiProvider` and waits for the fonts to load. */
export function renderWithUi(element: ReactElement) {
  return renderAsync(element, { wrapper: UiProvider });
}
