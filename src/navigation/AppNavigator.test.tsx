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

function startAppWithLink(url, trialAgeDays) {
  return renderApp(createLibraryState(records, trialAgeDays), {
    initialUrl: url,
  });
}

async function sendLinkToRunningApp(url, trialAgeDays) {
  const device = await renderApp(createLibraryState(records, trialAgeDays));
  await pressControl('Settings');
  await changeDevice(() => device.events.url.emit(url));
}

describe.each([
  ['cold', startAppWithLink],
  ['warm', sendLinkToRunningApp],
])('on a %s start', (_, openLink) => {
  describe.each([
    ['layout', LAYOUT_LINK, 'Work', 'Back'],
    ['item', ITEM_LINK, 'Edit item', 'Back'],
    ['paywall', 'pegboard://paywall', 'Yours forever', 'Close'],
  ])('the %s link', (__, url, expectedHeading, backLabel) => {
    test('opens its screen', async () => {
      await openLink(url, 0);
      expect(getControl(expectedHeading, 'heading')).toBeOnTheScreen();
    });

    test('leaves the layouts list beneath that screen', async () => {
      await openLink(url, 0);
      await pressControl(backLabel);
      expect(getControl('New layout')).toBeOnTheScreen();
    });
  });

  test.each([
    'pegboard://layout/unknown',
    'pegboard://item/unknown',
    'pegboard://other',
  ])('%s opens the layouts list', async url => {
    await openLink(url, 0);
    expect(getControl('New layout')).toBeOnTheScreen();
  });

  describe.each([
    ['layout', LAYOUT_LINK],
    ['item', ITEM_LINK],
  ])('after the trial, the %s link', (__, url) => {
    test('opens the paywall', async () => {
      await openLink(url, 31);
      expect(screen.getByText('Yours forever')).toBeOnTheScreen();
    });

    test('leaves only the layouts list beneath the paywall', async () => {
      await openLink(url, 31);
      await pressControl('Close');
      expect(getControl('New layout')).toBeOnTheScreen();
    });
  });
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
