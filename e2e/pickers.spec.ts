import { expect } from '@playwright/test';
import { createSampleState } from '../dev/testing/sampleState';
import { test } from './preview';

test.beforeEach(async ({ preview }) => {
  await preview.startApp(createSampleState());
  await preview.openLayout('Home');
  await preview.getTile('Mail').click();
});

/** Starts from red, holds the panel's center and moves past its bottom edge, where every color is black. */
async function dragToBlack(preview, page) {
  await preview.pressControl('Symbol color');
  await preview.pressControl('Red', 'radio');
  const panel = preview.app.getByTestId('color-panel');
  await panel.hover();
  const { x, y, width, height } = await panel.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height + 20, { steps: 8 });
}

test('the preview follows a drag on the color panel before the finger lifts', async ({
  preview,
  page,
}) => {
  await dragToBlack(preview, page);
  const icon = preview.app
    .getByTestId('sheet-preview')
    .getByTestId('tile-icon');
  await expect(icon.getByText(/./)).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('the end of a drag on the color panel applies its color', async ({
  preview,
  page,
}) => {
  await dragToBlack(preview, page);
  await page.mouse.up();
  await expect(preview.getControl('radio', 'Black')).toBeChecked();
});

test('scrolling the logos fills the list to its lower edge', async ({
  preview,
  page,
}) => {
  await preview.pressControl('Symbol');
  await preview.pressControl('Logos', 'tab');
  const firstLogo = preview.getControl('radio', 'WhatsApp logo');
  await firstLogo.hover();
  await page.mouse.wheel(0, 3000);
  await expect(firstLogo).not.toBeInViewport();
  const sheet = preview.app.getByRole('dialog');
  const { y, height } = await sheet.boundingBox();
  await expect
    .poll(async () => (await sheet.getByRole('radio').last().boundingBox()).y)
    .toBeGreaterThan(y + height);
});
