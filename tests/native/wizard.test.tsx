import { mockLiveData } from '@/tests/support/accountMocks';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';
import { CreateEventScreen } from '@/app/stack/CreateEventScreen';
import { EditEventScreen } from '@/app/stack/EditEventScreen';
import { EDIT_SECTIONS } from '@/constants/editorSections';
import { describeTerms } from '@/domain/draft/describeTerms';
import { RefusalError } from '@/domain/refusal';
import { callFunction } from '@/lib/firebase/callFunction';
import { liveSources } from '@/lib/live/sources';
import { buildQuestion } from '@/tests/support/eventContent';
import { mockGuestSession } from '@/tests/support/mockGuestSession';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';

jest.unmock('react-native-gesture-handler');
jest.mock('@/lib/appServices', () => ({
  getAppServices: () => ({ fileStore: null }),
}));
// dressCodeGuide.test.tsx renders every illustration; each is hundreds of elements.
jest.mock('@/components/dressCode/OutfitIllustration', () => ({
  OutfitIllustration: 'OutfitIllustration',
}));
// Each option card calls it once a render.
jest.mock('@/domain/draft/describeTerms', () => ({
  describeTerms: jest.fn(
    jest.requireActual('@/domain/draft/describeTerms').describeTerms,
  ),
}));

const backListeners = new Set();

beforeEach(() => {
  // Reanimated needs a native tag to observe the scroll offset during a drag.
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  jest.spyOn(liveSources, 'parties').mockReturnValue({
    key: 'parties',
    listen(observer) {
      observer.onData([]);
      return jest.fn();
    },
  });
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});

function pressHardwareBack() {
  return act(async () =>
    [...backListeners].reverse().some((listener) => listener()),
  );
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function renderDetailsStep() {
  await mockGuestSession();
  await renderLinkedApp('brindalo:///create', {
    CreateEvent: CreateEventScreen,
  });
  await pressButton('Birthday');
}

async function renderEditor(section, eventFields = {}) {
  const { event, member } = await mockGuestSession(eventFields);
  mockLiveData.set('memberships', [{ ...member, role: 'organizer' }]);
  await renderLinkedApp(`brindalo:///events/${event.id}/edit/${section}`, {
    EditEvent: EditEventScreen,
  });
  await screen.findByText('Save changes');
}

describe('the wizard', () => {
  test('prefills the title from the template and the name from the profile', async () => {
    await renderDetailsStep();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Birthday party');
    expect(screen.getByDisplayValue('Tuti')).toBeOnTheScreen();
  });

  test('stays on a step that has an error', async () => {
    await renderDetailsStep();
    await pressButton('Next');
    expect(screen.getByText('Choose a date and time.')).toBeOnTheScreen();
    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  test('goes to the previous step on the header’s back button', async () => {
    await renderDetailsStep();
    await pressButton('Back');
    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  test('goes to the previous step on the hardware back button, and leaves from the first', async () => {
    await renderDetailsStep();
    await pressHardwareBack();
    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
    await pressHardwareBack();
    expect(screen.queryByText('Step 1 of 5')).toBeNull();
  });
});

describe('editing an event', () => {
  test.each(EDIT_SECTIONS)(
    'leaves an unedited %s section without asking',
    async (section) => {
      await renderEditor(section);
      await pressHardwareBack();
      expect(screen.queryByText('Save changes')).toBeNull();
    },
  );

  test('asks before leaving with unsaved edits', async () => {
    await renderEditor('details');
    await fireEventAsync.changeText(
      screen.getByLabelText('Title'),
      'New title',
    );
    await pressHardwareBack();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New title');

    await pressHardwareBack();
    await pressButton('Discard');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('asks before an iOS back swipe discards edits', async () => {
    await renderEditor('details');
    const titleField = screen.getByLabelText('Title');
    await fireEventAsync.changeText(titleField, 'New title');
    const nativeScreen = screen.UNSAFE_getByProps({
      preventNativeDismiss: true,
    });
    await act(async () =>
      nativeScreen.props.onNativeDismissCancelled({
        nativeEvent: { dismissCount: 1 },
      }),
    );
    await pressButton('Keep editing');
    expect(titleField).toHaveDisplayValue('New title');
  });

  test('keeps the edits when saving fails', async () => {
    jest
      .mocked(callFunction)
      .mockRejectedValueOnce(new RefusalError('network'));
    await renderEditor('details');
    await fireEventAsync.changeText(
      screen.getByLabelText('Title'),
      'New title',
    );
    await pressButton('Save changes');
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New title');
  });
});

describe('the Question editor', () => {
  beforeEach(async () => {
    await renderEditor('questions', {
      questions: [buildQuestion('Main', { Meat: {}, Fish: {}, Pasta: {} })],
    });
    await fireEventAsync.press(await screen.findByText('Main'));
  });

  test('returns to the questions on the hardware back button, keeping the edit', async () => {
    await fireEventAsync.changeText(
      screen.getByLabelText('Option 2'),
      'Sea bass',
    );
    await pressHardwareBack();
    expect(screen.getByText('Meat · Sea bass · Pasta')).toBeOnTheScreen();
  });

  test('keeps a pasted list when its sheet is closed and opened again', async () => {
    await pressButton('Paste a list');
    await fireEventAsync.changeText(
      screen.getByLabelText('One option per line'),
      'Risotto',
    );
    await pressButton('Close');
    await pressButton('Paste a list');
    expect(
      await screen.findByLabelText('One option per line'),
    ).toHaveDisplayValue('Risotto');
  });

  test('renders only the edited option on a keystroke', async () => {
    jest.mocked(describeTerms).mockClear();
    await fireEventAsync.changeText(screen.getByLabelText('Option 2'), 'Fishy');
    const renderedIds = jest
      .mocked(describeTerms)
      .mock.calls.map(([option]) => option.id);
    expect(new Set(renderedIds)).toEqual(new Set(['Fish']));
  });
});
