import { z } from 'zod';
import { DECADES, FORMALITY_LEVELS, VENUE_HINTS } from '@/constants/dressCode';
import { SWATCH_KEYS } from '@/constants/dressCodeColors';
import { LIMITS } from '@/constants/limits';
import {
  createOptionalLineSchema,
  createOptionalParagraphSchema,
  optionalHttpsUrlSchema,
} from '@/schemas/text';

export const swatchKeySchema = z.enum(SWATCH_KEYS);

export const colorRuleSchema = z.object({
  swatches: z
    .array(swatchKeySchema)
    .max(LIMITS.dressCodeColors, 'dressCode.errors.tooManyColors'),
  isRequired: z.boolean(),
  reason: createOptionalLineSchema(LIMITS.labelLength),
});

export const themeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('allWhite') }),
  z.object({
    kind: z.literal('costume'),
    subject: createOptionalLineSchema(LIMITS.nameLength),
  }),
  z.object({ kind: z.literal('decade'), decade: z.enum(DECADES) }),
  z.object({ kind: z.literal('festiveJumpers') }),
  z.object({
    kind: z.literal('custom'),
    name: createOptionalLineSchema(LIMITS.nameLength).pipe(
      z.string('dressCode.errors.themeNameRequired'),
    ),
  }),
]);

export const dressCodeDetailsSchema = z.object({
  /** `'none'` is the host's explicit "No dress code"; `null` is not set. */
  formality: z.enum([...FORMALITY_LEVELS, 'none']).nullable(),
  theme: themeSchema.nullable(),
  wear: colorRuleSchema,
  avoid: colorRuleSchema,
  hints: z.array(z.enum(VENUE_HINTS)).max(VENUE_HINTS.length),
  inspirationUrl: optionalHttpsUrlSchema,
});

export const dressCodeFieldsSchema = z.object({
  dressCode: createOptionalParagraphSchema(LIMITS.dressCodeLength),
  dressCodeDetails: dressCodeDetailsSchema.nullable(),
});

export type SwatchKey = z.infer<typeof swatchKeySchema>;
export type ColorRule = z.infer<typeof colorRuleSchema>;
export type DressCodeTheme = z.infer<typeof themeSchema>;
export type DressCodeDetails = z.infer<typeof dressCodeDetailsSchema>;
export type DressCodeFields = z.infer<typeof dressCodeFieldsSchema>;
