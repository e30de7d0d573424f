import * as z from 'zod';
import { LIMITS } from '@/constants/limits';

const MAX_TIMESTAMP = Date.UTC(2100, 0, 1);

/** Safe as a Firestore path segment and as a key of a plain object. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,40}$/)
  .refine((id) => !(id in Object.prototype));

/** Epoch milliseconds. */
export const timestampSchema = z
  .int('validation.dateRequired')
  .min(0, 'validation.invalid')
  .max(MAX_TIMESTAMP, 'validation.invalid');

/** A positive amount in the currency's minor units. */
export const centsSchema = z
  .int('validation.invalid')
  .min(1, 'validation.invalid')
  .max(LIMITS.amountCents, 'validation.invalid');

export function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function createIdListSchema(maxCount: number) {
  return z.array(idSchema).max(maxCount).refine(hasUniqueValues);
}
