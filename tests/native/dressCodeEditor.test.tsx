import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DressCodeEditor } from '@/components/dressCode/DressCodeEditor';
import { EMPTY_DRESS_CODE } from '@/domain/dressCode/details';
import '@/lib/i18n';

// dressCodeGuide.test.tsx renders every illustration; each is hundreds of elements.
jest.mock('@/components/dressCode/OutfitIllustration', () => ({
  OutfitIllustration: 'OutfitIllustration',
}));

function ControlledEditor(props) {
  const [value, setValue] = useState(EMPTY_DRESS_CODE);
  return (
    <DressCodeEditor
      value={value}
      onChange={setValue}
      templateKey="wedding"
      startsAt={Date.parse('2027-06-05T20:00+02:00')}
      timeZone="Europe/Madrid"
      hasTeamQuestion={false}
      onAddTeamQuestion={jest.fn()}
      {...props}
    />
  );
}

async function renderEditor(props = {}) {
  render(<ControlledEditor {...props} />);
  await screen.findByText('How formal?');
}

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('previews a suggestion after one press', async () => {
  await renderEditor();
  pressControl('Use suggestion: Cocktail · Avoid white and ivory');

  expect(screen.getByTestId('dress-code-card')).toHaveTextContent(
    /Cocktail.*Avoid white and ivory/,
  );
});

test('counts 200 emoji as 200 characters', async () => {
  await renderEditor();
  typeText('Dress code in your words', '💃🏽'.repeat(200));

  expect(
    screen.getByText('200/200', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/too long/)).toBeNull();
});

test('keeps 201 characters and shows the error', async () => {
  await renderEditor();
  typeText('Dress code in your words', 'a'.repeat(201));

  expect(screen.getByDisplayValue('a'.repeat(201))).toBeOnTheScreen();
  expect(screen.getByText(/too long/)).toBeOnTheScreen();
});

test('notes morning dress at an evening event', async () => {
  await renderEditor();
  pressControl(/^Morning dress:/);

  expect(
    screen.getByText(/^Morning dress is for the daytime/),
  ).toBeOnTheScreen();
});

test('returns to not set when the level is removed', async () => {
  await renderEditor();
  pressControl('No dress code');
  pressControl('Remove No dress code');

  expect(screen.getByText(/^Nothing yet/)).toBeOnTheScreen();
});

test('restores a typed subject after another theme was selected', async () => {
  await renderEditor();
  pressControl('Theme');
  pressControl('Costume');
  typeText('Costume subject', 'Pirates');
  pressControl('All white');
  pressControl('Costume');

  expect(screen.getByDisplayValue('Pirates')).toBeOnTheScreen();
});

test('adds a team question for the selected colors', async () => {
  const onAddTeamQuestion = jest.fn();
  await renderEditor({ templateKey: 'birthday', onAddTeamQuestion });
  pressControl('Colours to wear');
  pressControl('Wear: Red');
  pressControl('Wear: Blue');
  fireEvent.press(screen.getByText('Add team question'));

  const [question] = onAddTeamQuestion.mock.lastCall;
  expect(question.options.map(({ swatch }) => swatch)).toEqual(['red', 'blue']);
});
