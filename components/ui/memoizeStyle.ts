import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Returns `createStyle` with each result registered once in a `StyleSheet`. An
 * inline style is processed again on every render, and a registered one is not.
 * The arguments must be design tokens, because results are never evicted.
 */
export function memoizeStyle<
  Tokens extends (string | number | undefined)[],
  Style extends ViewStyle | TextStyle,
>(createStyle: (...tokens: Tokens) => Style) {
  const stylesByKey = new Map<string, Style>();

  return function getStyle(...tokens: Tokens): Style {
    const key = tokens.join('|');
    let style = stylesByKey.get(key);
    if (!style) {
      ({ style } = StyleSheet.create({ style: createStyle(...tokens) }));
      stylesByKey.set(key, style);
    }
    return style;
  };
}
