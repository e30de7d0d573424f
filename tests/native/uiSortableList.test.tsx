import { fireEvent, screen } from '@testing-library/react-native';
import { ListRow } from '@/components/ui/ListRow';
import { SortableList } from '@/components/ui/SortableList';
import { renderWithUi } from '@/tests/support/renderWithUi';

jest.unmock('react-native-gesture-handler');

async function renderList() {
  const onReorder = jest.fn();
  await renderWithUi(
    <SortableList
      items={['Meat', 'Fish', 'Pasta']}
      getKey={(item) => item}
      getLabel={(item) => item}
      onReorder={onReorder}
      renderItem={(item, { dragHandle, moveButtons }) => (
        <ListRow title={item} leadingAction={dragHandle} action={moveButtons} />
      )}
    />,
  );
  return onReorder;
}

test('the move down button swaps an item with the next one', async () => {
  const onReorder = await renderList();
  fireEvent.press(screen.getByRole('button', { name: 'Move Meat down' }));
  expect(onReorder).toHaveBeenCalledWith(['Fish', 'Meat', 'Pasta'], 0, 1);
});

test('the first item cannot move up', async () => {
  await renderList();
  expect(screen.getByRole('button', { name: 'Move Meat up' })).toBeDisabled();
});
