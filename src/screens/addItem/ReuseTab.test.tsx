import { screen } from '@testing-library/react-native';
import {
  getAddedItems,
  openAddItemSheet,
} from '../../../dev/testing/addItemSheet';
import { openHome } from '../../../dev/testing/homeLayout';
import {
  fillField,
  getStoredItems,
  pressControl,
} from '../../../dev/testing/renderApp';

test('an item of two layouts is listed once', async () => {
  await openAddItemSheet('Reuse');
  await fillField('Search your items', 'countdown');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('the copy keeps the icon and names its source', async () => {
  const device = await openAddItemSheet('Reuse');
  await pressControl(/^Mail,/, 'checkbox');
  const { id, ...source } = getStoredItems(device, 'Home')[1];
  expect(getAddedItems(device)).toMatchObject([
    { ...source, sourceItemId: id },
  ]);
});

test('a second tap removes the copy', async () => {
  const device = await openAddItemSheet('Reuse');
  await pressControl(/^Mail,/, 'checkbox');
  await pressControl(/^Mail,/, 'checkbox');
  expect(getAddedItems(device)).toEqual([]);
});

test('results are grouped under the names of their layouts', async () => {
  await openAddItemSheet('Reuse');
  await fillField('Search your items', 'clock');
  expect(
    screen
      .getAllByRole('heading', { name: /^(Home|Work)$/ })
      .map(heading => heading.props.children),
  ).toEqual(['Home', 'Work']);
});

test('the items of other layouts precede those of the edited layout', async () => {
  await openHome();
  await pressControl('Add item');
  await pressControl('Reuse', 'tab');
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^Slack,/);
});
