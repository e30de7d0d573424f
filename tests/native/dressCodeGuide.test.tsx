import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Path } from 'react-native-svg';
import { DressCodeCard } from '@/components/dressCode/DressCodeCard';
import { DressCodeGuide } from '@/components/dressCode/DressCodeGuide';
import { DressCodePoster } from '@/components/dressCode/DressCodePoster';
import { OutfitIllustration } from '@/components/dressCode/OutfitIllustration';
import { OUTFITS } from '@/components/dressCode/outfits/catalog';
import { SWATCH_COLORS } from '@/constants/dressCodeColors';
import { EMPTY_DRESS_CODE } from '@/domain/dressCode/details';
import '@/lib/i18n';
import { createDressCode, WEDDING_DRESS_CODE } from '@/tests/support/dressCode';

describe('OutfitIllustration', () => {
  const FIXED_COLOR_LEVELS = [
    'blackTieOptional',
    'blackTie',
    'morningDress',
    'whiteTie',
  ];
  const illustrations = Object.keys(OUTFITS);

  function listPaintedColors(illustration) {
    render(
      <OutfitIllustration
        illustration={illustration}
        colors={{
          wear: ['lavender'],
          avoid: ['white', 'black'],
          isAllWhite: false,
        }}
      />,
    );
    return screen.UNSAFE_getAllByType(Path).flatMap(({ props }) => {
      const isShading =
        props.fillOpacity < 1 ||
        (props.fill === 'none' && props.strokeOpacity < 1);
      return isShading ? [] : [props.fill, props.stroke];
    });
  }

  test.each(illustrations)(
    'tints %s with the color to wear',
    (illustration) => {
      expect(listPaintedColors(illustration)).toContain(SWATCH_COLORS.lavender);
    },
  );

  test.each(illustrations.filter((key) => !FIXED_COLOR_LEVELS.includes(key)))(
    'omits avoided colors from %s',
    (illustration) => {
      const colors = listPaintedColors(illustration);

      expect(colors).not.toContain(SWATCH_COLORS.white);
      expect(colors).not.toContain(SWATCH_COLORS.black);
    },
  );

  test.each(FIXED_COLOR_LEVELS)(
    'keeps the black and white of %s',
    (illustration) => {
      expect(listPaintedColors(illustration)).toEqual(
        expect.arrayContaining([SWATCH_COLORS.white, SWATCH_COLORS.black]),
      );
    },
  );
});

describe('DressCodeGuide', () => {
  test.each([
    'Black tie',
    'A floor-length evening dress.',
    'Ivory',
    'Reserved for the couple',
    /^Thin heels will sink/,
    'Be ready to dance',
  ])('shows %s', async (text) => {
    render(<DressCodeGuide fields={WEDDING_DRESS_CODE} />);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('opens the inspiration link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    render(<DressCodeGuide fields={WEDDING_DRESS_CODE} />);
    fireEvent.press(await screen.findByText('See inspiration'));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/board');
  });

  test('omits a link that is not https', () => {
    render(
      <DressCodeGuide
        fields={createDressCode({ inspirationUrl: 'http://example.com' })}
      />,
    );

    expect(screen.queryByText('See inspiration')).toBeNull();
  });
});

describe('DressCodeCard', () => {
  test('shows and announces an update', async () => {
    render(
      <DressCodeCard
        fields={createDressCode({ formality: 'cocktail' })}
        isUpdated
        onPress={jest.fn()}
      />,
    );

    expect(
      await screen.findByRole('button', {
        name: /Cocktail/,
      }),
    ).toHaveTextContent(/Updated/);
  });

  test('renders nothing when no dress code is set', () => {
    render(<DressCodeCard fields={EMPTY_DRESS_CODE} onPress={jest.fn()} />);

    expect(screen.toJSON()).toBeNull();
  });
});

test('DressCodePoster names the event and its dress code', async () => {
  render(
    <DressCodePoster
      fields={WEDDING_DRESS_CODE}
      eventTitle="Our wedding"
      eventTime="Sat 5 Jun"
    />,
  );

  expect(await screen.findByTestId('dress-code-poster')).toHaveTextContent(
    /Our wedding.*Sat 5 Jun.*Black tie/,
  );
});
