import {
  Dots,
  Fabric,
  Stroke,
  Trim,
} from '@/components/dressCode/garments/primitives';
import { DRAWING_COLORS } from '@/constants/dressCodeColors';

const { form, stand } = DRAWING_COLORS;

export function DressForm() {
  return (
    <>
      <Fabric
        color={form}
        half="M0,17 L5,17 C5,23 5,27 7,29 C11,32 16,33 18,36 C20,40 17.5,46 15.8,50 C16.5,56 14.5,62 12.8,67 C11.5,72 10.5,75 10.5,78 C11,86 15,92 15,102 L0,102"
      />
      <Dots color={stand} points="0,11.8" size={5} />
      <Trim color={stand} half="M0,14 L4.6,14.4 L5.6,17.6 L0,17.6" />
    </>
  );
}

/** The pole and tripod that show below a skirt. */
export function Stand() {
  return (
    <>
      <Stroke color={stand} width={2.2} path="M0,104 L0,213" />
      <Stroke color={stand} width={2} pair="M0,203 C7,202 7,213 13,215" />
      <Dots color={stand} points="0,199" size={4.4} />
    </>
  );
}
