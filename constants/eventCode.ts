// 0, O, 1, I and L are excluded because they are visually ambiguous.
export const EVENT_CODE_DIGITS = '23456789';
export const EVENT_CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ';
export const EVENT_CODE_ALPHABET = EVENT_CODE_DIGITS + EVENT_CODE_LETTERS;
export const EVENT_CODE_LENGTH = 9;
export const EVENT_CODE_GROUP_LENGTH = 3;
