import { screen } from '@testing-library/react-native';
import {
  getAddedItems,
  openAddItemSheet,
} from '../../../dev/testing/addItemSheet';
import {
  fillField,
  getControl,
  pressControl,
} from '../../../dev/testing/renderApp';

async function openNotListed(appName) {
  const device = await openAddItemSheet();
  await fillField('Search apps', appName);
  await pressControl('Not listed');
  return device;
}

test('each guessed scheme shows the result of its own test', async () => {
  await openNotListed('Café Bar');
  await pressControl('Guess scheme');
  await pressControl('Test cafebar://');
  await pressControl('Test cafebarapp://');
  expect(
    screen
      .getAllByText(/^(Didn’t open|Opened an app)$/)
      .map(text => text.props.children),
  ).toEqual(['Didn’t open', 'Opened an app']);
});

test('a guessed scheme is added under the searched name', async () => {
  const device = await openNotListed('Café Bar');
  await pressControl('Guess scheme');
  await pressControl('Use cafebarapp://');
  expect(getAddedItems(device)).toMatchObject([
    { kind: 'app', title: 'Café Bar', target: 'cafebarapp://' },
  ]);
});

test('a name without Latin letters explains why nothing can be guessed', async () => {
  await openNotListed('銀行');
  await pressControl('Guess scheme');
  expect(screen.getByText(/^No scheme can be guessed/)).toBeOnTheScreen();
});

test('a typed scheme is normalized', async () => {
  const device = await openNotListed('Notes Pro');
  await fillField('Or type its scheme', ' NotesPro://Inbox ');
  await pressControl('Use notespro://Inbox');
  expect(getAddedItems(device)).toMatchObject([{ target: 'notespro://Inbox' }]);
});

test('Use automation instead switches tabs and explains the Open App shortcut', async () => {
  await openNotListed('Café Bar');
  await pressControl('Use automation instead');
  expect(getControl('Automation', 'tab')).toBeSelected();
  expect(
    screen.getByText('Add the Open App action and choose Café Bar.'),
  ).toBeOnTheScreen();
});

test('an unlisted app starts with its initial', async () => {
  const device = await openNotListed('Garmin');
  await fillField('Or type its scheme', 'gcm');
  await pressControl('Use gcm://');
  expect(getAddedItems(device)).toMatchObject([{ symbol: 'text:G' }]);
});

test('a tel: link in the scheme field is offered as a call', async () => {
  const device = await openNotListed('Home');
  await fillField('Or type its scheme', 'tel:5550100');
  await pressControl('Use as a call');
  await pressControl('Add call');
  expect(getAddedItems(device)).toMatchObject([
    { kind: 'call', title: 'Home', target: '5550100' },
  ]);
});
