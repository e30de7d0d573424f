import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';

export type ChoiceOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
};

type SingleSelection<Value> = {
  isMultiple?: false;
  value: Value | null;
  onChange: (value: Value) => void;
};

type MultipleSelection<Value> = {
  isMultiple: true;
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

type ChipGroupProps<Value> = (
  SingleSelection<Value> | MultipleSelection<Value>
) & {
  label: string;
  isLabelHidden?: boolean;
  options: readonly ChoiceOption<Value>[];
  /** Scrolls one line horizontally instead of wrapping. */
  isScrollable?: boolean;
  error?: string;
};

export function ChipGroup<Value extends string | number>(
  props: ChipGroupProps<Value>,
) {
  const { label, isLabelHidden, options, isScrollable, error } = props;
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);
  const hasRevealedSelection = useRef(false);

  function isSelected(value: Value) {
    return props.isMultiple
      ? props.values.includes(value)
      : props.value === value;
  }

  function selectValue(value: Value) {
    if (!props.isMultiple) props.onChange(value);
    else if (isSelected(value))
      props.onChange(props.values.filter((other) => other !== value));
    else props.onChange([...props.values, value]);
  }

  /** Centers the initially selected chip, which could otherwise start out of sight. */
  function revealSelection({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (hasRevealedSelection.current) return;
    hasRevealedSelection.current = true;
    const x = layout.x - Math.max(0, windowWidth - layout.width) / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  function renderChip({ value, ...chipProps }: ChoiceOption<Value>) {
    const chip = (
      <Chip
        key={value}
        {...chipProps}
        role={props.isMultiple ? 'checkbox' : 'radio'}
        isSelected={isSelected(value)}
        onPress={() => selectValue(value)}
      />
    );
    if (!isScrollable) return chip;
    return (
      <View
        key={value}
        onLayout={isSelected(value) ? revealSelection : undefined}
      >
        {chip}
      </View>
    );
  }

  const chips = (
    <Row
      role={props.isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      isWrapping={!isScrollable}
    >
      {options.map(renderChip)}
    </Row>
  );

  return (
    <Stack gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Chips scroll to the screen's edges, through its side padding.
  scrollView: { marginHorizontal: -sizes.screenPadding },
  scrollContent: { paddingHorizontal: sizes.screenPadding },
});
