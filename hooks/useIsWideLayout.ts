import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 820;

/** Whether two columns fit the window at the user's text size. */
export function useIsWideLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDE_WIDTH;
}
