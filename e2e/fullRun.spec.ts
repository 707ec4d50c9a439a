import { expect } from '@playwright/test';
import { createFullRecords } from '../dev/sampleData';
import { createLibraryState } from '../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../dev/testing/testTime';
import { test } from './preview';

test('a layout of eight apps takes 12 taps and its name from first launch', async ({
  preview,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await preview.startApp();
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerup', () => window.tapCount++, true);
  });
  await preview.createLayout('Desk');
  await preview.pressControl('Add item');
  for (let index = 0; index < 8; index++) {
    await preview.app.getByRole('checkbox').nth(index).click();
  }
  await preview.pressControl('Done · 8 of 8');
  await expect(preview.getTiles()).toHaveCount(8);
  expect(await page.evaluate(() => window.tapCount)).toBe(12);
});

test('a full run, from first launch to a restore on a new install, makes no network request', async ({
  preview,
  page,
}) => {
  const dataRequests = [];
  page.on(
    'request',
    request =>
      ['fetch', 'xhr', 'ping'].includes(request.resourceType()) &&
      dataRequests.push(request.url()),
  );
  await preview.startApp();
  await preview.createLayout('Desk');
  await preview.addApps('Spotify');
  await preview.openAddTab('Website');
  await preview.fillField('Web address', 'example.org');
  await preview.pressControl('Add website');
  await preview.pressControl(/^Done/);
  await preview.pressControl('Back');
  await preview.duplicateLayout('Desk');
  await preview.pressControl('Unlock');
  await preview.pressControl('Buy for $4.99');
  await preview.pressControl('Settings');
  await preview.pressControl(/^Back up now/);
  await preview.getText('Backed up').waitFor();

  await preview.pressPreviewControl('Reinstall');
  await preview.pressControl('Restore a backup');
  await preview.pressControl(/^Restore Replace/);
  await preview.pressControl(/^Replace/);
  await preview.pressControl('Back');
  await preview.openLayout('Desk copy');
  await preview.expectTiles(['Spotify', 'example.org']);
  expect(dataRequests).toEqual([]);
});

test('the list of 100 layouts mounts only the cards near the screen', async ({
  preview,
  page,
}) => {
  await preview.startApp(createLibraryState(createFullRecords(TEST_TIMESTAMP)));
  const cards = preview.app.getByRole('button', { name: /^Actions for/ });
  await cards.first().waitFor();
  await page.waitForTimeout(2000);
  expect(await cards.count()).toBeLessThan(25);
});

test('the symbol picker mounts only the results near the screen', async ({
  preview,
  page,
}) => {
  await preview.startApp();
  await preview.createLayout('Desk');
  await preview.addApps('Spotify');
  await preview.getTile('Spotify').click();
  await preview.pressControl('Symbol');
  // About 2,000 symbols have this word in their name.
  await preview.fillField('Search symbols and logos', 'outline');
  await page.waitForTimeout(2000);
  const symbolCount = await preview
    .getControl('dialog', 'Symbol')
    .getByRole('radio')
    .count();
  expect(symbolCount).toBeGreaterThan(40);
  expect(symbolCount).toBeLessThan(300);
});
