import { type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import {
  ProgressBar,
  type ProgressBarProps,
} from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { type Tone } from '@/constants/theme';

type StatWidgetProps = {
  label: string;
  figure: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  progress?: Omit<ProgressBarProps, 'label'>;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

export function StatWidget({
  label,
  figure,
  caption,
  icon,
  tone = 'primary',
  progress,
  children,
  ...cardProps
}: StatWidgetProps) {
  return (
    <Card {...cardProps} gap="sm">
      <Row>
        {icon && <IconChip icon={icon} tone={tone} size={32} />}
        <Text variant="label" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {cardProps.onPress && (
          <Icon name="chevron-right" size={18} tone="secondary" />
        )}
      </Row>
      <Text variant="figure" tone={tone === 'danger' ? tone : 'default'}>
        {figure}
      </Text>
      {progress && <ProgressBar label={label} tone={tone} {...progress} />}
      <Caption text={caption} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
