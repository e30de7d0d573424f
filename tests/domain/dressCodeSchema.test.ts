import { SWATCH_KEYS } from '@/constants/dressCodeColors';
import { dressCodeFieldsSchema } from '@/schemas/dressCode';
import {
  createColorRule,
  createDressCode,
  WEDDING_DRESS_CODE,
} from '@/tests/support/dressCode';

function listErrors(fields) {
  const issues = dressCodeFieldsSchema.safeParse(fields).error?.issues ?? [];
  return issues.map((issue) => issue.message);
}

test('parses a full dress code unchanged', () => {
  expect(dressCodeFieldsSchema.parse(WEDDING_DRESS_CODE)).toEqual(
    WEDDING_DRESS_CODE,
  );
});

test.each(['a', '👩‍👩‍👧‍👦', 'e\u0301'])(
  'accepts 200 × %s without details',
  (character) => {
    expect(
      listErrors({ dressCode: character.repeat(200), dressCodeDetails: null }),
    ).toEqual([]);
  },
);

test('rejects 201 characters', () => {
  expect(
    listErrors({ dressCode: 'a'.repeat(201), dressCodeDetails: null }),
  ).toEqual(['validation.tooLong']);
});

test.each(['http://example.com', 'javascript:alert(1)'])(
  'rejects the link %s',
  (inspirationUrl) => {
    expect(listErrors(createDressCode({ inspirationUrl }))).toEqual([
      'validation.urlInvalid',
    ]);
  },
);

test('rejects a custom theme with a blank name', () => {
  expect(
    listErrors(createDressCode({ theme: { kind: 'custom', name: '  ' } })),
  ).toEqual(['dressCode.errors.themeNameRequired']);
});

test('rejects 13 colors in one rule', () => {
  expect(
    listErrors(
      createDressCode({ wear: createColorRule(SWATCH_KEYS.slice(0, 13)) }),
    ),
  ).toEqual(['dressCode.errors.tooManyColors']);
});
