import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Confetti } from '@/components/brand/Confetti';
import { ToastingGlasses } from '@/components/brand/ToastingGlasses';
import { fixedColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type WelcomeIllustrationProps = { height?: number };

type ReplyCardProps = { transform: string; color: string };

const { white, violet, deepViolet, lilac, coral, teal, yellow } = fixedColors;

function ReplyCard({ transform, color }: ReplyCardProps) {
  const { colors, tones } = useTheme();

  return (
    <G transform={transform}>
      <Rect
        width={98}
        height={38}
        rx={19}
        fill={colors.surface}
        stroke={colors.track}
      />
      <Circle cx={19} cy={19} r={13} fill={color} />
      <Circle cx={19} cy={15.5} r={4} fill={deepViolet} />
      <Path d="M12 26a7 5.5 0 0 1 14 0q-7 4-14 0z" fill={deepViolet} />
      <Path
        d="M40 15h24M40 24h14"
        stroke={colors.track}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={81} cy={19} r={9} fill={tones.success.solid} />
      <Path
        d="M77 19l3 3 5-6"
        fill="none"
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** An invitation leaving its envelope, surrounded by guests' replies. */
export function WelcomeIllustration({
  height = 210,
}: WelcomeIllustrationProps) {
  const { tones } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={height} viewBox="0 0 320 220">
        <Path
          d="M48 92C56 34 112 4 172 8s112 44 106 108-58 100-124 98S40 158 48 92z"
          fill={tones.primary.background}
        />
        <Path d="M88 124l72-52 72 52v62H88z" fill={deepViolet} />
        <G transform="rotate(-5 160 100)">
          <Rect x={106} y={24} width={108} height={150} rx={14} fill={violet} />
          <Rect
            x={112}
            y={30}
            width={96}
            height={138}
            rx={9}
            fill="none"
            stroke={lilac}
          />
          <ToastingGlasses transform="translate(119 34) scale(0.82)" />
          <Path
            d="M136 122h48M147 134h26"
            stroke={white}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
        <Path
          d="M88 124l72 40 72-40v68a12 12 0 0 1-12 12H100a12 12 0 0 1-12-12z"
          fill={lilac}
        />
        <Path
          d="M92 201l68-42 68 42q-3 3-8 3H100q-5 0-8-3z"
          fill={white}
          opacity={0.3}
        />
        <Circle cx={160} cy={165} r={14} fill={coral} />
        <Confetti motif="heart" x={160} y={166} color={white} />
        <ReplyCard transform="translate(6 72) rotate(-8)" color={coral} />
        <ReplyCard transform="translate(216 46) rotate(7)" color={teal} />
        <ReplyCard transform="translate(214 146) rotate(-6)" color={yellow} />
        <Confetti motif="star" x={72} y={32} color={yellow} />
        <Confetti motif="sparkle" x={244} y={22} color={coral} />
        <Confetti motif="sparkle" x={58} y={146} color={lilac} />
        <Confetti motif="confetti" x={28} y={168} color={teal} />
        <Confetti motif="confetti" x={292} y={116} color={coral} />
        <Confetti motif="bulb" x={62} y={194} color={yellow} />
        <Confetti motif="dot" x={36} y={44} color={teal} />
        <Confetti motif="dot" x={256} y={112} color={lilac} />
        <Confetti motif="dot" x={262} y={200} color={teal} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
