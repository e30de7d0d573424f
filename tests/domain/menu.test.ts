import { LIMITS } from '@/constants/limits';
import { buildMenu, EMPTY_MENU } from '@/domain/menu/menuContent';
import { parseDishList } from '@/domain/menu/parseDishList';
import { findPdfProblem } from '@/domain/menu/pdfValidation';
import { createPdfBuffer } from '@/tests/support/pdfFixtures';

describe('parseDishList', () => {
  test.each([
    ['Sea bass', 'Sea bass', null],
    ['  • Sea bass ', 'Sea bass', null],
    ['•\tSea bass', 'Sea bass', null],
    ['- *Sea bass*', 'Sea bass', null],
    ['2. Sea bass', 'Sea bass', null],
    ['2.\tSea bass', 'Sea bass', null],
    ['2.- Sea bass', 'Sea bass', null],
    ['12) Sea bass', 'Sea bass', null],
    ['4 cheese pizza', '4 cheese pizza', null],
    ['1.5 kg steak', '1.5 kg steak', null],
    ['Pan-fried hake', 'Pan-fried hake', null],
    ['Sea bass: grilled', 'Sea bass', 'grilled'],
    ['Sea bass – grilled - no salt', 'Sea bass', 'grilled - no salt'],
    ['Sea bass\tgrilled\t', 'Sea bass', 'grilled'],
    ['3\tSea bass\tgrilled', 'Sea bass', 'grilled'],
  ])('parses %j', (line, name, description) => {
    expect(parseDishList(line)).toEqual([{ name, description }]);
  });

  test('skips blank lines and rules', () => {
    const dishes = parseDishList('Soup\r\n\r\n-----\r\nFlan\n');
    expect(dishes.map(({ name }) => name)).toEqual(['Soup', 'Flan']);
  });
});

describe('buildMenu', () => {
  test('omits the content of other types', () => {
    const menu = buildMenu('link', {
      menuUrl: 'example.com',
      menuPdfKey: 'event/menu.pdf',
    });
    expect(menu).toEqual({
      ...EMPTY_MENU,
      menuType: 'link',
      menuUrl: 'example.com',
    });
  });

  test.each(['dishes', 'pdf', 'link'])(
    'treats empty %s content as no menu',
    (menuType) => {
      expect(buildMenu(menuType, {})).toEqual(EMPTY_MENU);
    },
  );
});

describe('findPdfProblem', () => {
  test('accepts a PDF of exactly the size limit', () => {
    expect(findPdfProblem(createPdfBuffer('', LIMITS.menuPdfBytes))).toBeNull();
  });

  test('rejects a PDF one byte over the limit', () => {
    expect(findPdfProblem(createPdfBuffer('', LIMITS.menuPdfBytes + 1))).toBe(
      'tooLarge',
    );
  });

  test('accepts a byte order mark before the signature', () => {
    expect(findPdfProblem(Buffer.from('\uFEFF%PDF-1.7'))).toBeNull();
  });

  test.each(['', 'GIF89a'])('rejects the content %j', (content) => {
    expect(findPdfProblem(Buffer.from(content))).toBe('notPdf');
  });
});
