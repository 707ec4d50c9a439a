import { expect } from '@playwright/test';
import { createSampleState, HOME_TILE_NAMES } from '../dev/testing/sampleState';
import { test } from './preview';

/** Returns the backgrounds of the icons inside `container`. */
async function getIconBackgrounds(container) {
  const icons = container
    .getByTestId('tile-icon')
    .locator('[style*="linear-gradient"]');
  return icons.evaluateAll(elements =>
    elements.map(element => element.style.backgroundImage),
  );
}

test('1: a fresh install shows the empty state and 30 trial days', async ({
  preview,
}) => {
  await preview.startApp();
  await expect(preview.getText('No layouts yet')).toBeVisible();
  await expect(preview.getText('30 days left')).toBeVisible();
});

test('2: an app and a website appear in order, and Test opens each', async ({
  preview,
}) => {
  await preview.startApp();
  await preview.createLayout('Desk');
  await preview.addApps('Spotify');
  await preview.openAddTab('Website');
  await preview.fillField('Web address', 'example.org/menu');
  await preview.pressControl('Add website');
  await preview.pressControl(/^Done/);
  await preview.expectTiles(['Spotify', 'example.org']);

  await preview.getTile('Spotify').click();
  await preview.pressControl('Test');
  await preview.expectOpenedUrl('spotify://');
  await preview.pressControl('Back');
  await preview.getTile('example.org').click();
  await preview.pressControl('Test');
  await preview.expectOpenedUrl('https://example.org/menu');
});

test('3: a dragged order survives a restart and reaches the widget', async ({
  preview,
  page,
}) => {
  await preview.startApp();
  await preview.createLayout('Desk');
  await preview.addApps('Spotify', 'Slack', 'YouTube');
  await preview.dragTile('YouTube', 'Spotify');
  await preview.expectTiles(['YouTube', 'Spotify', 'Slack']);

  await page.reload();
  await preview.openLayout('Desk');
  await preview.expectTiles(['YouTube', 'Spotify', 'Slack']);
  await preview.expectWidgetTiles(await preview.addWidget('Medium', 'Desk'), [
    'YouTube',
    'Spotify',
    'Slack',
  ]);
});

test('4: a duplicate is equal to its source and is edited independently', async ({
  preview,
}) => {
  await preview.startApp(createSampleState());
  await preview.openLayout('Home');
  await preview.pressControl('More columns');
  await preview.pressControl('Back');
  await preview.duplicateLayout('Home');
  await preview.pressControl('Open');
  await expect(preview.getControl('heading', 'Home copy')).toBeVisible();
  await preview.expectTiles(HOME_TILE_NAMES);
  await expect(preview.getText('Shows 10 of 10 items')).toBeVisible();

  await preview.openItemMenu('Mail');
  await preview.pressControl('Delete');
  await preview.pressControl('Fewer columns');
  await expect(preview.getText('Shows 8 of 9 items')).toBeVisible();
  await preview.pressControl('Back');
  await preview.openLayout('Home');
  await preview.expectTiles(HOME_TILE_NAMES);
  await expect(preview.getText('Shows 10 of 10 items')).toBeVisible();
});

test('5: two widgets each show their own layout', async ({ preview }) => {
  await preview.startApp(createSampleState());
  const homeWidget = await preview.addWidget('Large', 'Home');
  const travelWidget = await preview.addWidget('Medium', 'Travel');
  await preview.expectWidgetTiles(homeWidget, HOME_TILE_NAMES);
  await preview.expectWidgetTiles(travelWidget, [
    'Lisbon',
    'Lisbon',
    'Maps',
    'Uber',
  ]);
});

test('6: a Medium widget with 4 columns shows 8 of 10 items, and the editor marks the rest', async ({
  preview,
}) => {
  await preview.startApp(createSampleState());
  await preview.expectWidgetTiles(
    await preview.addWidget('Medium', 'Home'),
    HOME_TILE_NAMES.slice(0, 8),
  );
  await preview.openLayout('Home');
  await expect(preview.getText('Not shown in Medium')).toBeVisible();
  await expect(
    preview.app.getByRole('button', { name: /not shown in Medium$/ }),
  ).toHaveText([/Wikipedia/, /Lights off/]);
});

test('7: a countdown of 3 days reads 2 days a day later, with the app closed', async ({
  preview,
}) => {
  await preview.startApp();
  await preview.addLiveTileLayout('Countdown');
  await preview.fillField('Title', 'Trip');
  await preview.fillField('Date', '2027-01-15');
  await preview.pressControl('Add countdown');
  const widget = await preview.addWidget('Small', 'Live');
  await expect(widget.getByTestId('tile-icon')).toHaveText('3days');
  await preview.pressPreviewControl('Close app');
  await preview.pressPreviewControl('Advance one day');
  await expect(widget.getByTestId('tile-icon')).toHaveText('2days');
});

test('8: a date tile shows week 53 on 1 January 2021, with the app closed', async ({
  preview,
}) => {
  await preview.startApp();
  await preview.addLiveTileLayout('Date and week');
  await preview.pressControl('Add date tile');
  const widget = await preview.addWidget('Small', 'Live');
  await preview.pressPreviewControl('Close app');
  await preview.controls.getByLabel('Local time').fill('2021-01-01T12:00');
  await expect(widget.getByTestId('tile-icon')).toHaveText('FRI1Week 53');
});

test('9: a Tokyo clock shows UTC plus 9 hours, with the app closed', async ({
  preview,
}) => {
  await preview.startApp({ timeZone: 'UTC' });
  await preview.addLiveTileLayout('World clock');
  await preview.fillField('Search cities', 'tokyo');
  await preview.pressControl('Tokyo, Japan');
  await preview.pressControl('Add world clock');
  const widget = await preview.addWidget('Small', 'Live');
  await preview.pressPreviewControl('Close app');
  await preview.controls.getByLabel('Local time').fill('2027-01-12T20:15');
  await expect(widget.getByTestId('tile-icon')).toHaveText('05:15+9 h');
});

test('10: Uniform Icon Style applies the preset, and Undo restores the colors', async ({
  preview,
}) => {
  await preview.startApp(createSampleState());
  const widget = await preview.addWidget('Large', 'Home');
  await preview.openLayout('Home');
  const originalBackgrounds = await getIconBackgrounds(widget);
  expect(new Set(originalBackgrounds).size).toBe(10);

  await preview.pressControl('Uniform Icon Style');
  const carbon = expect.stringContaining('rgb(42, 42, 45), rgb(21, 21, 23)');
  await expect
    .poll(() => getIconBackgrounds(widget))
    .toEqual(Array(10).fill(carbon));
  await preview.pressControl('Undo');
  await expect
    .poll(() => getIconBackgrounds(widget))
    .toEqual(originalBackgrounds);
});

test('11: after the trial, the editor leads to the paywall until a purchase', async ({
  preview,
}) => {
  await preview.startApp(createSampleState('ios', 31));
  await preview.openLayout('Travel');
  await preview.pressControl('Buy for $4.99');
  await preview.openLayout('Travel');
  await preview.addApps('Spotify');
  await preview.expectTiles(['Lisbon', 'Lisbon', 'Maps', 'Uber', 'Spotify']);
});

test('12: Back up now in airplane mode shows the message and changes no layout', async ({
  preview,
}) => {
  const state = createSampleState();
  await preview.startApp(state);
  await preview.controls.getByLabel('Airplane mode').check();
  await preview.pressControl('Settings');
  await preview.pressControl(/^Back up now/);
  await expect(preview.getText('Backup will run when online')).toBeVisible();
  expect(await preview.readDeviceState()).toMatchObject({
    ...state,
    cloudFile: null,
  });
});
