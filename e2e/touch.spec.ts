import { expect } from '@playwright/test';
import { createSampleState, HOME_TILE_NAMES } from '../dev/testing/sampleState';
import { test } from './preview';

test.use({
  viewport: { width: 390, height: 600 },
  hasTouch: true,
  isMobile: true,
});

test.beforeEach(async ({ preview }) => {
  await preview.startApp(createSampleState());
  await preview.openLayout('Home');
  await preview.pressControl('Large', 'tab');
});

test('a tap opens the item editor', async ({ preview }) => {
  await preview.getTile('Mail').tap();
  await expect(preview.getControl('heading', 'Edit item')).toBeVisible();
});

test('the item menu stays open after a long press', async ({ preview }) => {
  await preview.touchTile('Mail');
  await preview.pressControl('Edit');
  await expect(preview.getControl('heading', 'Edit item')).toBeVisible();
});

test('a vertical swipe scrolls the board and moves no tile', async ({
  preview,
}) => {
  // One step equals the distance at which Gesture Handler's hold fails in a browser.
  await preview.touchTile('Spotify', {
    holdDurationMs: 0,
    step: { x: 0, y: -15 },
    // Covers the whole scroll range without any momentum.
    stepCount: 15,
  });
  await expect
    .poll(() =>
      preview.app
        .getByTestId('editor-board')
        .evaluate(board => board.scrollTop),
    )
    .toBeGreaterThan(0);
  await preview.expectTiles(HOME_TILE_NAMES);
});

test('a held tile is dragged vertically on a board that can scroll', async ({
  preview,
}) => {
  await preview.touchTile('Mail', { step: { x: 0, y: 9 } });
  await expect(preview.getTile('Mail')).toHaveAccessibleName('Mail, item 6');
});
