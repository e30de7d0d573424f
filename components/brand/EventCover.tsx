import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CoverGradient } from '@/components/brand/CoverGradient';
import { CoverMedallion } from '@/components/brand/CoverMedallion';
import { Stack } from '@/components/ui/Stack';
import { GARLAND_TILE } from '@/constants/covers';
import { UNMEASURED_COVER_SIZE } from '@/constants/invitationPage';
import { TEMPLATE_EMOJI, type TemplateKey } from '@/constants/templateKeys';
import { radii, sizes, spacing } from '@/constants/theme';
import { getCoverPaths, type CoverSize } from '@/domain/event/coverArt';

type EventCoverProps = {
  templateKey: TemplateKey;
  emoji?: string;
  /** A minimum: the cover grows with its children. */
  height?: number;
  /** The invitation layout: a large emoji above centered children. */
  isCentered?: boolean;
  /** A `Badge`, shown above the children. */
  badge?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const CoverArt = memo(function CoverArt({
  templateKey,
  initialSize,
}: {
  templateKey: TemplateKey;
  initialSize: CoverSize | null;
}) {
  const [size, setSize] = useState(initialSize);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.art]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && (
        <Svg width={size.width} height={size.height}>
          {getCoverPaths(templateKey, size).map((path, index) => (
            <Path
              key={index}
              {...path}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
});

export function EventCover({
  templateKey,
  emoji = TEMPLATE_EMOJI[templateKey],
  height = sizes.hero,
  isCentered = false,
  badge,
  style,
  children,
}: EventCoverProps) {
  return (
    <CoverGradient
      templateKey={templateKey}
      style={[
        styles.cover,
        isCentered && styles.centeredCover,
        { minHeight: height },
        style,
      ]}
    >
      {/* An invitation replaces the server-rendered page, so its first frame needs the art. */}
      <CoverArt
        templateKey={templateKey}
        initialSize={isCentered ? UNMEASURED_COVER_SIZE : null}
      />
      <View style={isCentered ? styles.centeredHeader : styles.header}>
        <CoverMedallion emoji={emoji} size={isCentered ? 84 : 56} />
      </View>
      {badge || children ? (
        <Stack gap="xs" align={isCentered ? 'center' : undefined}>
          {badge}
          {children}
        </Stack>
      ) : null}
    </CoverGradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  centeredCover: {
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: GARLAND_TILE.height,
    paddingBottom: spacing.xxl,
  },
  art: { alignItems: 'center' },
  header: { alignItems: 'flex-end' },
  centeredHeader: { alignItems: 'center' },
});
