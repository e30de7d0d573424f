import fc from 'fast-check';
import { LIMITS } from '@/constants/limits';
import { parseGuestList } from '@/domain/guestImport/parseGuestList';
import { nameSchema } from '@/schemas/text';

function listParties(text) {
  return parseGuestList(text).parties.map((party) => [
    party.name,
    party.companionNames,
    party.unnamedCompanionCount,
  ]);
}

describe('a list from a chat', () => {
  test.each([
    '- Ana García',
    '•\tAna García',
    '1. Ana García',
    '12) Ana García',
    '3.- Ana García',
    '4 Ana García',
    '1️⃣ Ana García',
    '- [x] Ana García',
    '👉 *Ana García* ✅',
    '"Ana García"',
    '*2. Ana* García',
    'Ana García,',
    'Ana García +34 612 34 56 78',
    'Ana García +1 (212) 555-0100',
    'Ana García - tel. 612345678',
    'Ana García <ana@example.com>',
    'Ana García,612345678,ana@example.com',
  ])('extracts only the name from %j', (line) => {
    expect(listParties(line)).toEqual([['Ana García', [], 0]]);
  });

  test.each([
    "Seán O'Brien",
    'Jean-Luc',
    '"Pepe" García',
    '王芳',
    'अनिता',
    'Mª José',
    'Artur Mas',
  ])('preserves the name %s', (name) => {
    expect(listParties(name)).toEqual([[name, [], 0]]);
  });

  test.each([
    ['Ana +1', [], 1],
    ['Ana+2', [], 2],
    ['Ana (+2)', [], 2],
    ['Ana, +1', [], 1],
    ['Ana plus one', [], 1],
    ['Ana +1 612 345 678', [], 1],
    ['Ana y su pareja', [], 1],
    ['Ana y Pepe', ['Pepe'], 0],
    ['Ana & Pepe', ['Pepe'], 0],
    ['Ana + Pepe', ['Pepe'], 0],
    ['Ana e Inés', ['Inés'], 0],
    ['Ana, Pepe and Luis', ['Pepe', 'Luis'], 0],
    ['Ana y Pepe + 2 niños', ['Pepe'], 2],
  ])('parses the companions in %j', (line, names, unnamedCount) => {
    expect(listParties(line)).toEqual([['Ana', names, unnamedCount]]);
  });

  test.each([
    ['García, Ana', 'listCommaAmbiguous'],
    ['Ana x2', 'listNumberAmbiguous'],
    ['Ana +1 Pepe', 'listNumberAmbiguous'],
    ['Ana (vegana)', 'listNoteAmbiguous'],
    ['Ana - no viene', 'listNoteAmbiguous'],
    ['~Ana~', 'listNoteAmbiguous'],
    ['Ana y familia', 'listCompanionsUnclear'],
    ['Ana +21', 'listTooManyCompanions'],
    ['+1', 'listNameMissing'],
    ['612 345 678', 'listNameMissing'],
    ['ana@example.com', 'listNameMissing'],
    ['a'.repeat(61), 'listNameTooLong'],
  ])('reports %j as %s', (text, key) => {
    expect(parseGuestList(text)).toEqual({
      parties: [],
      skippedLines: [],
      problems: [{ lineNumber: 1, text, error: `validation.${key}` }],
    });
  });

  test.each([
    'Boda de Ana y Pepe',
    'Guest list',
    'Vienen:',
    'Mesa 1',
    'Nombre',
  ])('skips the title %j', (title) => {
    expect(parseGuestList(`${title}\nLuis`).skippedLines).toEqual([
      { lineNumber: 1, text: title },
    ]);
  });

  test('counts empty lines in line numbers, with a BOM and CRLF', () => {
    expect(parseGuestList('\uFEFFAna\r\n\r\nPepe\r\n').parties).toMatchObject([
      { lineNumber: 1, name: 'Ana' },
      { lineNumber: 3, name: 'Pepe' },
    ]);
  });

  test('reports the parties beyond the import limit', () => {
    const lineCount = LIMITS.partiesPerImport + 1;
    expect(parseGuestList('Ana\n'.repeat(lineCount)).problems).toEqual([
      {
        lineNumber: lineCount,
        text: 'Ana',
        error: 'validation.listTooManyParties',
      },
    ]);
  });
});

describe('a list from a spreadsheet', () => {
  test.each([
    'Nombre\tApellidos\tNº de acompañantes\tTeléfono\nAna\tGarcía\t2\t612345678',
    'Boda 2027;;\n;;\nApellidos;Nombre;Acompañantes\nGarcía;Ana;2,0\nTotal;;2',
    'First name,Last name,Party size,Notes\n"Ana","García",3,"nuts, fish"',
    'Guest\tTable\tPlus ones\nAna García\t7\t+2',
    '1\tAna García\tana@example.com\t+34 612 345 678\t+2',
  ])('maps the columns of %j', (text) => {
    expect(listParties(text)).toEqual([['Ana García', [], 2]]);
  });

  test.each([
    ['Pepe, Luis', ['Pepe', 'Luis'], 0],
    ['Sí', [], 1],
    ['No', [], 0],
    ['', [], 0],
  ])('parses the companions cell %j', (cell, names, unnamedCount) => {
    expect(listParties(`Nombre;Acompañante\nAna;${cell}`)).toEqual([
      ['Ana', names, unnamedCount],
    ]);
  });

  test('counts the lines inside a quoted cell', () => {
    const { parties } = parseGuestList('Name\tNotes\nAna\t"one\ntwo"\nPepe\t');
    expect(parties.map((party) => party.lineNumber)).toEqual([2, 4]);
  });

  test.each([
    ['Ana\tGarcía', 'listColumnsAmbiguous'],
    ['Ana;2', 'listColumnsAmbiguous'],
    ['Name;Guests\nAna;2', 'listColumnsAmbiguous'],
    ['Name;Companions\nAna;-1', 'listCompanionsUnclear'],
    ['Name;People\nAna y Pepe;1', 'listCompanionsUnclear'],
    ['Name;Companions\n;Pepe', 'listNameMissing'],
    ['Name;Notes\nAna;"nuts\nPepe;', 'listQuoteUnclosed'],
  ])('reports %j as %s', (text, key) => {
    expect(parseGuestList(text)).toMatchObject({
      parties: [],
      problems: [{ error: `validation.${key}` }],
    });
  });
});

test('every parsed name satisfies nameSchema', () => {
  const unit = fc.constantFrom(
    'Ana',
    'Name',
    ' y ',
    '+',
    '2',
    ' ',
    '\n',
    '\t',
    ';',
    ',',
    '"',
    '\u202E',
    '🎉',
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) =>
      parseGuestList(text)
        .parties.flatMap((party) => [party.name, ...party.companionNames])
        .every((name) => nameSchema.parse(name) === name),
    ),
    { seed: 1, numRuns: 500 },
  );
});
