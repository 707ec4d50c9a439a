import { expect } from '@playwright/test';
import { createFullRecords } from '../dev/sampleData';
import {
  createLibraryState,
  createSampleState,
  HOME_TILE_NAMES,
} from '../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../dev/testing/testTime';
import { test } from './preview';

test('a tap opens its target while the app stays closed', async ({
  preview,
}) => {
  await preview.startApp(createSampleState());
  const widget = await preview.addWidget('Large', 'Home');
  await preview.pressPreviewControl('Close app');
  await widget.getByRole('link', { name: 'Lights off' }).click();
  await preview.expectOpenedUrl('shortcuts://run-shortcut?name=Lights%20off');
  await expect(preview.getText('Pegboard is closed.')).toBeVisible();
});

test('a failed tap opens the item editor with the message', async ({
  preview,
}) => {
  await preview.startApp({
    ...createSampleState(),
    missingTargets: ['spotify://'],
  });
  const widget = await preview.addWidget('Medium', 'Home');
  await preview.pressPreviewControl('Close app');
  await widget.getByRole('link', { name: 'Spotify' }).click();
  await expect(
    preview.getText(
      "Couldn't open this app — try Guess scheme or an automation",
    ),
  ).toBeVisible();
});

test('editing a copy changes only the widget that shows the copy', async ({
  preview,
}) => {
  await preview.startApp(createSampleState());
  const sourceWidget = await preview.addWidget('Large', 'Home');
  await preview.duplicateLayout('Home');
  const copyWidget = await preview.addWidget('Large', 'Home copy');
  await preview.openLayout('Home copy');
  await preview.addApps('Slack');
  await preview.expectWidgetTiles(copyWidget, [...HOME_TILE_NAMES, 'Slack']);
  await preview.expectWidgetTiles(sourceWidget, HOME_TILE_NAMES);
});

test('the widget of a deleted layout asks for a layout', async ({
  preview,
}) => {
  await preview.startApp(createSampleState());
  const widget = await preview.addWidget('Medium', 'Work');
  await preview.pressControl('Actions for Work');
  await preview.pressControl('Delete');
  await preview.getText('will be deleted').waitFor();
  await preview.pressControl('Delete');
  await expect(widget).toContainText('Choose a layout');
});

test('the widget of an empty layout opens its editor', async ({ preview }) => {
  await preview.startApp();
  await preview.createLayout('Desk');
  const widget = await preview.addWidget('Small', 'Desk');
  await preview.pressPreviewControl('Close app');
  await widget.getByText('Add items').click();
  await expect(preview.getControl('heading', 'Desk')).toBeVisible();
});

test('a widget locks at the end of the trial while the app is closed', async ({
  preview,
}) => {
  await preview.startApp(createSampleState('ios', 29));
  const widget = await preview.addWidget('Medium', 'Home');
  await preview.pressPreviewControl('Close app');
  await preview.pressPreviewControl('Advance one day');
  await expect(widget).toContainText('Trial ended');
});

test('a purchase from the lock tile unlocks the widget at once', async ({
  preview,
}) => {
  await preview.startApp(createSampleState('ios', 31));
  const widget = await preview.addWidget('Large', 'Home');
  await widget.getByText('Tap to unlock').click();
  await preview.pressControl('Buy for $4.99');
  await preview.expectWidgetTiles(widget, HOME_TILE_NAMES);
});

test('a copy far down the list is scrolled into view', async ({ preview }) => {
  await preview.startApp(
    createLibraryState(createFullRecords(TEST_TIMESTAMP).slice(0, 12)),
  );
  await preview.openLayout('Layout 7');
  await preview.pressControl('Layout actions');
  await preview.pressControl(/^Duplicate/);
  await preview.pressControl('Back');
  await expect(
    preview.getControl('button', /^Layout 7 copy, .*new copy$/),
  ).toBeInViewport({ ratio: 0.99 });
});
