import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CoverGradient } from '@/components/brand/CoverGradient';
import { CoverMedallion } from '@/components/brand/CoverMedallion';
import { TEMPLATE_EMOJI, type TemplateKey } from '@/constants/templateKeys';

type CoverThumbnailProps = {
  templateKey: TemplateKey;
  emoji?: string;
  size?: number;
};

export const CoverThumbnail = memo(function CoverThumbnail({
  templateKey,
  emoji = TEMPLATE_EMOJI[templateKey],
  size = 52,
}: CoverThumbnailProps) {
  return (
    <CoverGradient
      templateKey={templateKey}
      style={[
        styles.thumbnail,
        { width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <CoverMedallion emoji={emoji} size={size * 0.66} />
    </CoverGradient>
  );
});

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
});
