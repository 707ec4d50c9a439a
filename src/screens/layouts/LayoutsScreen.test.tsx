import { screen } from '@testing-library/react-native';
import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import {
  advanceTime,
  changeDevice,
  fillField,
  getControl,
  getStoredRecords,
  openLayout,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  createLibraryState,
  createSampleState,
} from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';

const getStoredNames = device =>
  getStoredRecords(device).map(record => record.layout.name);

async function chooseAction(layoutName, actionName) {
  await pressControl(`Actions for ${layoutName}`);
  await pressControl(actionName);
}

describe('duplicating', () => {
  test('lists the copy directly below its source', async () => {
    await renderApp(createSampleState());
    await chooseAction('Home', /^Duplicate/);
    const names = screen
      .getAllByRole('button', { name: /^Actions for/ })
      .map(button => button.props.accessibilityLabel);
    expect(names).toEqual(
      ['Home', 'Home copy', 'Work', 'Travel'].map(
        name => `Actions for ${name}`,
      ),
    );
  });

  test('highlights the copy for a few seconds', async () => {
    await renderApp(createSampleState());
    await chooseAction('Home', /^Duplicate/);
    expect(getControl('Home copy, 10 items, new copy')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(getControl('Home copy, 10 items')).toBeOnTheScreen();
  });

  test("from the editor's menu offers to open the copy", async () => {
    await renderApp(createSampleState());
    await openLayout('Work');
    await pressControl('Layout actions');
    await pressControl(/^Duplicate/);
    await pressControl('Open');
    expect(getControl('Work copy', 'heading')).toBeOnTheScreen();
  });

  test('at the layout limit explains the limit', async () => {
    await renderApp(
      createLibraryState(createLargeRecords(100, 0, TEST_TIMESTAMP)),
    );
    await chooseAction('Layout 6', /^Duplicate/);
    expect(screen.getByText(/up to 100 layouts/)).toBeOnTheScreen();
  });

  test('while writes fail shows the failure, and Retry stores the copy', async () => {
    const device = await renderApp({
      ...createSampleState(),
      storageMode: 'failingWrites',
    });
    await chooseAction('Home', /^Duplicate/);
    expect(
      screen.getByText(/Couldn’t save your latest changes/),
    ).toBeOnTheScreen();
    device.setState({ storageMode: 'working' });
    await pressControl('Retry');
    expect(getStoredNames(device)).toContain('Home copy');
  });
});

describe('naming', () => {
  test('a new layout opens in the editor', async () => {
    await renderApp();
    await pressControl('Create');
    await fillField('Name', ' Desk ');
    await pressControl('Create');
    expect(getControl('Desk', 'heading')).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['WORK', 'You already have a layout with this name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])(
    'the name "%s" is refused beside the field',
    async (name, expectedReason) => {
      await renderApp(createSampleState());
      await pressControl('New layout');
      await fillField('Name', name);
      await pressControl('Create');
      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    },
  );

  test('Rename stores the new name', async () => {
    const device = await renderApp(createSampleState());
    await chooseAction('Work', 'Rename');
    await fillField('Name', 'Office');
    await pressControl('Save');
    expect(getStoredNames(device)).toEqual(['Home', 'Office', 'Travel']);
  });

  test('closing the sheet on a typed name asks first', async () => {
    await renderApp();
    await pressControl('Create');
    await fillField('Name', 'Desk');
    await pressControl('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('warns about the widgets that use the layout', async () => {
    const records = createSampleRecords(TEST_TIMESTAMP);
    const widget = { size: 'medium', layoutId: records[0].layout.id };
    await renderApp({
      ...createLibraryState(records),
      widgets: [widget, widget],
    });
    await chooseAction('Home', 'Delete');
    expect(
      screen.getByText(/^2 widgets on your Home Screen use this layout/),
    ).toBeOnTheScreen();
  });

  test('Cancel keeps the layout', async () => {
    const device = await renderApp(createSampleState());
    await chooseAction('Home', 'Delete');
    await pressControl('Cancel');
    expect(getStoredNames(device)).toEqual(['Home', 'Work', 'Travel']);
  });

  test('from the editor returns to the list', async () => {
    await renderApp(createSampleState());
    await openLayout('Work');
    await pressControl('Layout actions');
    await pressControl('Delete');
    await pressControl('Delete');
    expect(
      screen.getAllByRole('button', { name: /^Actions for/ }),
    ).toHaveLength(2);
  });
});

describe('starting', () => {
  test('a failed read offers Retry in place of the empty state', async () => {
    const device = await renderApp({
      ...createSampleState(),
      storageMode: 'failingReads',
    });
    expect(screen.queryByText('No layouts yet')).toBeNull();
    await changeDevice(() => device.setState({ storageMode: 'working' }));
    await pressControl('Retry');
    expect(getControl('Actions for Home')).toBeOnTheScreen();
  });

  test('an unreadable record is reported beside the other layouts', async () => {
    await renderApp({
      storageEntries: {
        ...createSampleState().storageEntries,
        'layout:newer': '{"version":99}',
      },
    });
    expect(screen.getByText(/^1 layout couldn’t be opened/)).toBeOnTheScreen();
    expect(getControl('Actions for Home')).toBeOnTheScreen();
  });
});
