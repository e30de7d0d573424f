import { Path } from 'react-native-svg';
import { COVER_MOTIFS, type CoverMotif } from '@/constants/coverMotifs';

type ConfettiProps = { motif: CoverMotif; x: number; y: number; color: string };

export function Confetti({ motif, x, y, color }: ConfettiProps) {
  return <Path d={`M${x} ${y}${COVER_MOTIFS[motif]}`} fill={color} />;
}
