import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { GarmentCategory, VenueHint } from '@/constants/dressCode';

export type PictogramName = GarmentCategory | VenueHint | 'leaveAtHome';

type PictogramProps = { name: PictogramName; color: string; size?: number };

/** Subjects that Feather lacks, on its 24-point grid. */
const PATHS: Record<PictogramName, string> = {
  suit: 'M9 3 L4 5.5 L3 19 H6.5 V21 H17.5 V19 H21 L20 5.5 L15 3 Z M9 3 L12 13 L15 3 M12 13 V21 M6.5 10 V19 M17.5 10 V19',
  dress:
    'M9 2 V5 M15 2 V5 M9 5 L12 7 L15 5 L14.5 11 L20 20.5 Q12 23 4 20.5 L9.5 11 Z M9.5 11 H14.5',
  separates:
    'M9.5 2 Q12 4 14.5 2 L20 4.5 L18.5 7.5 L16 6.5 V11 H8 V6.5 L5.5 7.5 L4 4.5 Z M8 14 H16 L17 22 H13.5 L12 17.5 L10.5 22 H7 Z',
  shoes:
    'M2.5 8 Q6 11 9.5 8 C12 12 21.5 12 21.5 16 V17.5 H11 L7.5 16 V17.5 H2.5 Z M12.5 10.7 L11 12.5 M15.5 12 L14.3 13.7',
  leaveAtHome:
    'M9.5 6.5 A2.5 2.5 0 1 1 13.3 8.6 Q12 9.3 12 11 L21 17 Q22 19 20 19 H4 Q2 19 3 17 L12 11',
  grass:
    'M2 20 H22 M7 20 Q7 13 3 10 M11 20 Q12 10 9 4 M14.5 20 Q14 12 17 7 M18 20 Q18.5 15 21.5 13',
  sand: 'M2 20 Q7 16 12 19 T22 19 M4 11 A8.3 8.3 0 0 1 20 8 Z M12 9.5 L14 19.5',
  cobbles:
    'M3 5 H11 V10 H3 Z M14 5 H21 V10 H14 Z M3 14 H5.5 V19 H3 M8.5 14 H16 V19 H8.5 Z M21 14 H19 V19 H21',
  coldEvening:
    'M12 2 V22 M3.3 7 L20.7 17 M3.3 17 L20.7 7 M9.5 4 L12 6.5 L14.5 4 M9.5 20 L12 17.5 L14.5 20 M3.8 10.2 L7.2 9.2 L6.3 5.8 M20.2 13.8 L16.8 14.8 L17.7 18.2 M3.8 13.8 L7.2 14.8 L6.3 18.2 M20.2 10.2 L16.8 9.2 L17.7 5.8',
  pool: 'M2 20 Q4.5 18 7 20 T12 20 T17 20 T22 20 M8 16 V5 Q8 3 10.5 3 M15 16 V5 Q15 3 17.5 3 M8 8 H15 M8 13 H15',
  coveredShoulders:
    'M9 4 Q4 5.5 3.5 9 L2.5 15 L12 21 L21.5 15 L20.5 9 Q20 5.5 15 4 Q14 10 5.5 16.5 M9 4 Q9.5 7.5 12 10',
  shoesOff:
    'M10 2.5 H18 V13 Q18 15 16.5 16.5 L11.5 20.8 A3.8 3.8 0 0 1 6.2 15.4 L10 12 Z M10 6 H18',
};

export function Pictogram({ name, color, size = 22 }: PictogramProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={color}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
