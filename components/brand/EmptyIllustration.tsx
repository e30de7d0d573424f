import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Confetti } from '@/components/brand/Confetti';
import { fixedColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const { white, violet, lilac, coral, teal, yellow } = fixedColors;

const SUBJECTS = {
  events: (
    <G transform="rotate(-6 80 62)">
      <Rect x={46} y={30} width={68} height={66} rx={12} fill={violet} />
      <Path d="M50 50h60v34a8 8 0 0 1-8 8H58a8 8 0 0 1-8-8z" fill={white} />
      <Path
        d="M64 24v13M96 24v13"
        stroke={yellow}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M80 84c-27-16-11-34 0-20c11-14 27 4 0 20z" fill={coral} />
    </G>
  ),
  notices: (
    <G transform="rotate(10 80 60)">
      <Circle cx={80} cy={88} r={10} fill={yellow} />
      <Circle cx={80} cy={27} r={6} fill={lilac} />
      <Path
        d="M56 54a24 24 0 0 1 48 0q0 16 8 24q4 8-5 8H53q-9 0-5-8q8-8 8-24z"
        fill={violet}
      />
      <Path
        d="M65 54q0-11 9-14"
        fill="none"
        stroke={white}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  ),
  guests: (
    <G>
      <Circle cx={52} cy={54} r={10} fill={coral} />
      <Path d="M34 86a18 18 0 0 1 36 0z" fill={coral} />
      <Circle cx={108} cy={54} r={10} fill={teal} />
      <Path d="M90 86a18 18 0 0 1 36 0z" fill={teal} />
      <Circle cx={80} cy={52} r={14} fill={violet} />
      <Path d="M55 95a25 25 0 0 1 50 0z" fill={violet} />
      <Path d="M72 38l14-22 6 26z" fill={yellow} />
    </G>
  ),
};

type EmptyIllustrationProps = { subject: keyof typeof SUBJECTS };

export function EmptyIllustration({ subject }: EmptyIllustrationProps) {
  const { tones } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={160} height={120} viewBox="0 0 160 120">
        <Circle cx={80} cy={60} r={56} fill={tones.primary.background} />
        {SUBJECTS[subject]}
        <Confetti motif="sparkle" x={22} y={28} color={yellow} />
        <Confetti motif="confetti" x={140} y={26} color={coral} />
        <Confetti motif="sparkle" x={144} y={92} color={teal} />
        <Confetti motif="dot" x={14} y={84} color={lilac} />
      </Svg>
    </View>
  );
}
