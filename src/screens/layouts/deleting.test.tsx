import { screen } from '@testing-library/react-native';
import { createSampleRecords } from '../../../dev/sampleData';
import { deleteLayout } from '../../../dev/testing/backupScreens';
import {
  chooseLayoutAction,
  getControl,
  getStoredNames,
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

describe('the dialog', () => {
  test('warns about the widgets that use the layout', async () => {
    const records = createSampleRecords(TEST_TIMESTAMP);
    const widget = { size: 'medium', layoutId: records[0].layout.id };
    await renderApp({
      ...createLibraryState(records),
      widgets: [widget, widget],
    });
    await chooseLayoutAction('Home', 'Delete');
    expect(
      screen.getByText(/^2 widgets on your Home Screen use this layout/),
    ).toBeOnTheScreen();
  });

  test('warns about widgets in general when the widget query fails', async () => {
    await renderApp(createSampleState(), {
      overrideServices: ({ widgetHost }) => ({
        widgetHost: {
          ...widgetHost,
          getWidgetLayoutIds: () => Promise.reject(new Error('query failed')),
        },
      }),
    });
    await chooseLayoutAction('Home', 'Delete');
    expect(
      screen.getByText(/^Any widget that uses this layout/),
    ).toBeOnTheScreen();
  });

  test('says where an unused layout can be restored, with no warning', async () => {
    await renderApp(createSampleState());
    await chooseLayoutAction('Home', 'Delete');
    expect(
      screen.getByText(
        'This layout and its 10 items will be deleted. You can restore it for 30 days from Recently deleted in Settings.',
      ),
    ).toBeOnTheScreen();
  });

  test('keeps the layout on Cancel', async () => {
    const device = await renderApp(createSampleState());
    await chooseLayoutAction('Home', 'Delete');
    await pressControl('Cancel');
    expect(getStoredNames(device)).toEqual(['Home', 'Work', 'Travel']);
  });
});

test('Undo in the message restores the layout at its index, with its ID', async () => {
  const device = await renderApp(createSampleState());
  const records = getStoredRecords(device);
  await deleteLayout('Work');
  await pressControl('Undo');
  expect(getStoredRecords(device)).toEqual(records);
});

test('while writes fail, only the failure is shown', async () => {
  await renderApp({ ...createSampleState(), storageMode: 'failingWrites' });
  await deleteLayout('Work');
  expect(
    screen.getByText(/Couldn’t save your latest changes/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Deleted/)).toBeNull();
});

test('deleting from the editor returns to the list, which offers Undo', async () => {
  await renderApp(createSampleState());
  await openLayout('Work');
  await pressControl('Layout actions');
  await pressControl('Delete');
  await pressControl('Delete');
  expect(screen.getAllByRole('button', { name: /^Actions for/ })).toHaveLength(
    2,
  );
  expect(getControl('Undo')).toBeOnTheScreen();
});
