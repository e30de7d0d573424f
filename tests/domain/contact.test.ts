import { formatPhone, parsePhone } from '@/schemas/contact';
import { emailSchema, passwordSchema } from '@/schemas/credentials';
import { formatIban, ibanSchema } from '@/schemas/iban';

describe('phones', () => {
  test.each([
    ['612 34 56 78', 'ES'],
    ['612.345.678', 'es'],
    ['(+34) 612-345-678', 'GB'],
    ['0034 612345678', 'US'],
    ['\u202A+34\u00A0612 34 56 78\u202C', null],
    ['Tel: 612345678', 'ES'],
  ])('parses %j with default country %s', (text, country) => {
    expect(parsePhone(text, country)).toBe('+34612345678');
  });

  test.each([
    ['6123', 'ES'],
    ['612345678', null],
    ['', 'ES'],
  ])('rejects %j with default country %s', (text, country) => {
    expect(parsePhone(text, country)).toBeNull();
  });

  test('formats in international notation', () => {
    expect(formatPhone('+34612345678')).toBe('+34 612 34 56 78');
  });
});

describe('credentials', () => {
  test('an email address is trimmed and lower-cased', () => {
    expect(emailSchema.parse(' Ana@Example.com\u200B ')).toBe(
      'ana@example.com',
    );
  });

  test('an email address needs a domain', () => {
    expect(() => emailSchema.parse('ana@')).toThrow('validation.emailInvalid');
  });

  test('a password retains its spaces', () => {
    expect(passwordSchema.parse(' secret  ')).toBe(' secret  ');
  });

  test('a password needs eight characters', () => {
    expect(() => passwordSchema.parse('1234567')).toThrow(
      'validation.passwordTooShort',
    );
  });
});

describe('IBANs', () => {
  test.each([
    'es91 2100 0418 4502 0005 1332',
    'IBAN: ES91-2100-0418-45-0200051332',
  ])('parses %j', (text) => {
    expect(ibanSchema.parse(text)).toBe('ES9121000418450200051332');
  });

  test('rejects a mistyped digit', () => {
    expect(() => ibanSchema.parse('ES9121000418450200051333')).toThrow(
      'validation.ibanInvalid',
    );
  });

  test('formats in groups of four', () => {
    expect(formatIban('ES9121000418450200051332')).toBe(
      'ES91 2100 0418 4502 0005 1332',
    );
  });
});
