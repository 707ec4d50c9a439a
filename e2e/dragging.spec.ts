import { expect } from '@playwright/test';
import { createLargeRecords } from '../dev/sampleData';
import {
  createLibraryState,
  createSampleState,
  HOME_TILE_NAMES,
} from '../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../dev/testing/testTime';
import { test } from './preview';

async function openHome(preview) {
  await preview.startApp(createSampleState());
  await preview.openLayout('Home');
}

/** Opens a layout of 60 items named "Tile 1" to "Tile 60". */
async function openLongLayout(preview) {
  const [record] = createLargeRecords(1, 60, TEST_TIMESTAMP);
  const items = record.items.map((item, index) => ({
    ...item,
    title: `Tile ${index + 1}`,
  }));
  await preview.startApp(createLibraryState([{ ...record, items }]));
  await preview.openLayout(record.layout.name);
}

test('an overflow item is dragged up across the divider', async ({
  preview,
}) => {
  await openHome(preview);
  await preview.dragTile('Lights off', 'Mail');
  await expect(preview.getTile('Lights off')).toHaveAccessibleName(
    'Lights off, item 2',
  );
});

test('a visible item is dragged down across the divider', async ({
  preview,
}) => {
  await openHome(preview);
  await preview.dragTile('Mail', 'Wikipedia');
  await expect(preview.getTile('Mail')).toHaveAccessibleName(
    'Mail, item 9, not shown in Medium',
  );
});

test('a drag starts without a hold', async ({ preview }) => {
  await openHome(preview);
  await preview.dragTile('Maps', 'Mail', { holdDurationMs: 0 });
  await expect(preview.getTile('Maps')).toHaveAccessibleName('Maps, item 2');
});

test('a drop lands under the pointer while the board is scrolled', async ({
  preview,
}) => {
  await openLongLayout(preview);
  await preview
    .getTile('Tile 42')
    .evaluate(tile => tile.scrollIntoView({ block: 'center' }));
  await preview.dragTile('Tile 42', 'Tile 39');
  await expect(preview.getTile('Tile 42')).toHaveAccessibleName(
    /^Tile 42, item 39,/,
  );
});

test('a tile held at the bottom edge scrolls the board to its end', async ({
  preview,
  page,
}) => {
  await openLongLayout(preview);
  const board = preview.app.getByTestId('editor-board');
  await preview.holdTile('Tile 4');
  const { x, y, width, height } = await board.boundingBox();
  await page.mouse.move(x + width - 50, y + height - 4, { steps: 10 });
  await expect(preview.getText('Drag to reorder')).toBeInViewport();
  await page.mouse.up();
  await expect(preview.getTile('Tile 4')).toHaveAccessibleName(
    /^Tile 4, item 60,/,
  );
});

test('a long press opens the item menu and moves nothing', async ({
  preview,
}) => {
  await openHome(preview);
  await preview.openItemMenu('Mail');
  await expect(preview.getControl('dialog', 'Mail')).toBeVisible();
  await preview.closeSheet();
  await preview.expectTiles(HOME_TILE_NAMES);
});

test('a sheet closes when it is dragged down', async ({ preview, page }) => {
  await openHome(preview);
  await preview.pressControl('Layout actions');
  const title = preview.getControl('dialog', 'Home').getByRole('heading');
  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 10 });
  await page.mouse.up();
  await expect(preview.app.getByRole('dialog')).toHaveCount(0);
});

test('the grid follows a slider before the drag is saved', async ({
  preview,
  page,
}) => {
  await openHome(preview);
  const icon = preview.app
    .getByTestId('editor-board')
    .getByTestId('tile-icon')
    .first();
  const initialWidth = (await icon.boundingBox()).width;
  const { storageEntries } = await preview.readDeviceState();
  await preview.pressControl('Style');
  const slider = preview.getControl('slider', 'Icon size');
  await slider.hover();
  const { x, y } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  await expect
    .poll(async () => (await icon.boundingBox()).width)
    .toBeLessThan(initialWidth / 2);
  expect((await preview.readDeviceState()).storageEntries).toEqual(
    storageEntries,
  );
});
