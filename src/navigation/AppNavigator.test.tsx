import { screen } from '@testing-library/react-native';
import { createSampleRecords } from '../../dev/sampleData';
import {
  changeDevice,
  fillField,
  getControl,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { createLibraryState } from '../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';

const records = createSampleRecords(TEST_TIMESTAMP);
const LAYOUT_LINK = `pegboard://layout/${records[1].layout.id}`;
const ITEM_LINK = `pegboard://item/${records[0].items[1].id}`;

const OPENERS = {
  cold: (url, trialAge) =>
    renderApp(createLibraryState(records, trialAge), { initialUrl: url }),
  async warm(url, trialAge) {
    const device = await renderApp(createLibraryState(records, trialAge));
    await pressControl('Settings');
    await changeDevice(() => device.events.url.emit(url));
  },
};

describe.each(Object.entries(OPENERS))('on a %s start', (_, openLink) => {
  test.each([
    ['layout', LAYOUT_LINK, 'Work', 'Back'],
    ['item', ITEM_LINK, 'Edit item', 'Back'],
    ['paywall', 'pegboard://paywall', 'Yours forever', 'Close'],
  ])(
    'the %s link opens its screen above the layouts list',
    async (__, url, expectedHeading, backLabel) => {
      await openLink(url, 0);
      expect(getControl(expectedHeading, 'heading')).toBeOnTheScreen();
      await pressControl(backLabel);
      expect(getControl('New layout')).toBeOnTheScreen();
    },
  );

  test.each([
    'pegboard://layout/unknown',
    'pegboard://item/unknown',
    'pegboard://other',
  ])('%s opens the layouts list', async url => {
    await openLink(url, 0);
    expect(getControl('New layout')).toBeOnTheScreen();
  });

  test.each([
    ['layout', LAYOUT_LINK],
    ['item', ITEM_LINK],
  ])(
    'after the trial, the %s link opens one paywall above the layouts list',
    async (__, url) => {
      await openLink(url, 31);
      expect(screen.getByText('Yours forever')).toBeOnTheScreen();
      await pressControl('Close');
      expect(getControl('New layout')).toBeOnTheScreen();
    },
  );
});

describe('when a link arrives while a sheet holds typed text', () => {
  beforeEach(async () => {
    const device = await renderApp(createLibraryState(records));
    await pressControl('New layout');
    await fillField('Name', 'Desk');
    await changeDevice(() => device.events.url.emit(LAYOUT_LINK));
  });

  test('Keep editing keeps the text', async () => {
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk');
  });

  test('Discard follows the link', async () => {
    await pressControl('Discard');
    expect(getControl('Work', 'heading')).toBeOnTheScreen();
  });
});
