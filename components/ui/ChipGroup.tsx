import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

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

  const chips = (
    <Row
      role={props.isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      isWrapping={!isScrollable}
    >
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role={props.isMultiple ? 'checkbox' : 'radio'}
          isSelected={isSelected(value)}
          onPress={() => selectValue(value)}
        />
      ))}
    </Row>
  );

  return (
    <Stack gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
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
