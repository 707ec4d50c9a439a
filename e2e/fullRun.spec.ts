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
  await preview.open();
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerup', () => window.tapCount++, true);
  });
  await preview.createLayout('Desk');
  await preview.press('Add item');
  for (let index = 0; index < 8; index++) {
    await preview.app.getByRole('checkbox').nth(index).click();
  }
  await preview.press('Done · 8 added');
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
  await preview.open();
  await preview.createLayout('Desk');
  await preview.addApps('Spotify');
  await preview.openAddTab('Website');
  await preview.fillField('Web address', 'example.org');
  await preview.press('Add website');
  await preview.press(/^Done/);
  await preview.press('Back');
  await preview.duplicateLayout('Desk');
  await preview.press('Unlock');
  await preview.press('Buy for $4.99');
  await preview.press('Settings');
  await preview.press(/^Back up now/);
  await preview.getText('Backed up').waitFor();

  await preview.pressPreviewControl('Reinstall');
  await preview.press('Restore a backup');
  await preview.press(/^Restore Replace/);
  await preview.press(/^Replace/);
  await preview.press('Back');
  await preview.openLayout('Desk copy');
  await preview.expectTiles(['Spotify', 'example.org']);
  expect(dataRequests).toEqual([]);
});

test('the list of 100 layouts mounts only the cards near the screen', async ({
  preview,
  page,
}) => {
  await preview.open(createLibraryState(createFullRecords(TEST_TIMESTAMP)));
  const cards = preview.app.getByRole('button', { name: /^Actions for/ });
  await cards.first().waitFor();
  await page.waitForTimeout(2000);
  expect(await cards.count()).toBeLessThan(25);
});

test('the symbol picker mounts only the results near the screen', async ({
  preview,
  page,
}) => {
  await preview.open();
  await preview.createLayout('Desk');
  await preview.addApps('Spotify');
  await preview.getTile('Spotify').click();
  await preview.press('Symbol');
  // About 2,000 symbols have this word in their name.
  await preview.fillField('Search symbols', 'outline');
  await page.waitForTimeout(2000);
  const symbolCount = await preview
    .getControl('dialog', 'Symbol')
    .getByRole('radio')
    .count();
  expect(symbolCount).toBeGreaterThan(40);
  expect(symbolCount).toBeLessThan(300);
});
