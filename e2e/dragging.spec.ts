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

function scrollBoard(preview, offset) {
  return preview.app.getByTestId('editor-board').evaluate((board, top) => {
    board.scrollTop = top;
  }, offset);
}

test('a drop on a free cell leaves gaps that survive a restart and show in the widget', async ({
  preview,
}) => {
  await preview.startApp(createSampleState());
  await preview.openLayout('Travel');
  await preview.dragTileTo(
    'Maps',
    preview.getControl('button', 'Free, cell 8'),
  );
  await preview.pressPreviewControl('Restart app');
  await preview.openLayout('Travel');
  const widget = await preview.addWidget('Medium', 'Travel');
  const getLinkBox = name => widget.getByRole('link', { name }).boundingBox();
  const [uberBox, mapsBox] = [
    await getLinkBox('Uber'),
    await getLinkBox('Maps'),
  ];

  await expect(preview.getTile('Maps')).toHaveAccessibleName('Maps, item 8');
  // Uber stays in cell 4, directly above cell 8.
  expect([mapsBox.x, mapsBox.y]).toEqual([
    uberBox.x,
    uberBox.y + uberBox.height,
  ]);
});

test('a tile dragged past the board’s lower edge stays visible', async ({
  preview,
  page,
}) => {
  await openHome(preview);
  const { x, y, height } = await preview.app
    .getByTestId('editor-board')
    .boundingBox();
  await preview.holdTile('Mail');
  await page.mouse.move(x + 100, y + height + 60, { steps: 10 });
  const draggedTile = preview.app.getByTestId('dragged-tile');
  await expect
    .poll(async () => (await draggedTile.boundingBox()).y)
    .toBeGreaterThan(y + height);
  await expect(draggedTile).toBeInViewport({ ratio: 0.99 });
});

test('a board that scrolls says to hold a tile first', async ({ preview }) => {
  await openLongLayout(preview);
  await expect(
    preview.getText('Touch and hold an item, then drag it.'),
  ).toBeInViewport();
});

test('choosing a size brings the widget back into view', async ({
  preview,
}) => {
  await openLongLayout(preview);
  await scrollBoard(preview, 5000);
  await preview.getTile('Tile 60').waitFor();
  await preview.pressControl('Small', 'tab');
  await expect(preview.getTile('Tile 1')).toBeInViewport();
});

test('the reason for missing labels is in view in a long layout', async ({
  preview,
}) => {
  await openLongLayout(preview);
  await preview.pressControl('Small', 'tab');
  await preview.pressControl('More columns');
  await preview.pressControl('More columns');
  await expect(preview.getText('Labels don’t fit')).toBeInViewport();
});

test('on a tablet, the Style sheet lies beside the grid', async ({
  preview,
}) => {
  await preview.startApp({ ...createSampleState(), model: 'ipadPortrait' });
  await preview.openLayout('Home');
  await preview.pressControl('Style');
  const widgetBox = await preview.app
    .getByTestId('sheet-preview')
    .getByTestId('widget-surface')
    .boundingBox();
  const sheetBox = await preview.getControl('dialog', 'Style').boundingBox();
  expect(widgetBox.x + widgetBox.width).toBeLessThan(sheetBox.x);
});

test('on a tablet, the widget stays in position when Style opens', async ({
  preview,
}) => {
  await preview.startApp({ ...createSampleState(), model: 'ipadLandscape' });
  await preview.openLayout('Home');
  await preview.getTile('Mail').hover();
  const editorBox = await preview.app
    .getByTestId('editor-board')
    .getByTestId('widget-surface')
    .boundingBox();
  await preview.pressControl('Style');
  const previewBox = await preview.app
    .getByTestId('sheet-preview')
    .getByTestId('widget-surface')
    .boundingBox();
  expect(previewBox).toEqual(editorBox);
});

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
  await scrollBoard(preview, 700);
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
  await expect(preview.getTile('Tile 60')).toBeInViewport();
  await page.mouse.up();
  await expect(preview.getTile('Tile 4')).toHaveAccessibleName(
    /^Tile 4, item 60,/,
  );
});

test('a long press opens the item menu', async ({ preview }) => {
  await openHome(preview);
  await preview.openItemMenu('Mail');
  await expect(preview.getControl('dialog', 'Mail')).toBeVisible();
});

test('a long press moves no item', async ({ preview }) => {
  await openHome(preview);
  await preview.openItemMenu('Mail');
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
    .getByTestId('sheet-preview')
    .getByTestId('tile-icon')
    .first();
  const { storageEntries } = await preview.readDeviceState();
  await preview.pressControl('Style');
  const initialWidth = (await icon.boundingBox()).width;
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
