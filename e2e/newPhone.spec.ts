import { expect } from '@playwright/test';
import { test } from './preview';

for (const model of ['iphone', 'android']) {
  test(`${model}: the system's transfer keeps a layout and its widget`, async ({
    preview,
  }) => {
    await preview.startApp({ model });
    await preview.createLayout('Desk');
    await preview.addApps('Spotify');
    const widget = await preview.addWidget('Medium', 'Desk');

    await preview.pressPreviewControl('Move to a new phone');

    await expect(
      preview.getControl('button', /^Desk, 1 item · 1 widget/),
    ).toBeVisible();
    await preview.expectWidgetTiles(widget, ['Spotify']);
  });
}
