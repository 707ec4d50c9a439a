import { expect } from '@playwright/test';
import { createSampleState } from '../dev/testing/sampleState';
import { test } from './preview';

test.beforeEach(async ({ preview }) => {
  await preview.startApp({
    ...createSampleState(),
    model: 'smallIphone',
    showsKeyboard: true,
  });
  await preview.openLayout('Home');
});

async function focusField(preview, label) {
  const field = preview.getControl('textbox', label);
  await field.click();
  await expect(preview.getText(/^Keyboard$/)).toBeVisible();
  return field;
}

test('a focused field stays in view when the keyboard opens', async ({
  preview,
}) => {
  await preview.pressControl('Add item');
  await preview.pressControl('Not listed');
  const field = await focusField(preview, 'Or type its scheme');
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('the keyboard hides the item preview', async ({ preview }) => {
  await preview.getTile('Spotify').click();
  await focusField(preview, 'Opens');
  await expect(preview.app.getByTestId('item-preview')).toHaveCount(0);
});

test('Test is available above the keyboard', async ({ preview }) => {
  await preview.getTile('Spotify').click();
  await focusField(preview, 'Opens');
  await preview.pressControl('Test');
  await preview.expectOpenedUrl('spotify://');
});

test('the name sheet keeps its title above the keyboard', async ({
  preview,
}) => {
  await preview.pressControl('Layout actions');
  await preview.pressControl('Rename');
  await focusField(preview, 'Name');
  await expect(preview.getControl('heading', 'Rename layout')).toBeInViewport();
});

test('the confirmation of one clock does not cover the search for another', async ({
  preview,
}) => {
  await preview.openAddTab('Live tile');
  await preview.pressControl('World clock', 'tab');
  await preview.fillField('Search cities', 'Oslo');
  await preview.pressControl('Oslo, Norway');
  await preview.pressControl('Add world clock');
  await preview.getText('Added “Oslo”').waitFor();
  await (await focusField(preview, 'Search cities')).fill('Lima');
  await expect(preview.getControl('button', 'Lima, Peru')).toBeInViewport({
    ratio: 1,
  });
});

for (const name of ['Garmin', 'Ring', 'Zara', 'Ford']) {
  test(`a search for ${name} shows Add it anyway above the keyboard`, async ({
    preview,
  }) => {
    await preview.pressControl('Add item');
    await (await focusField(preview, 'Search apps')).fill(name);
    await expect(preview.getControl('button', 'Add it anyway')).toBeInViewport({
      ratio: 1,
    });
  });
}

test('scrolling a list closes the keyboard', async ({ preview, page }) => {
  await preview.pressControl('Add item');
  const field = await focusField(preview, 'Search apps');
  await preview.app.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 300);
  await expect(field).not.toBeFocused();
});

test('a query that returns a list to its top keeps the keyboard open', async ({
  preview,
  page,
}) => {
  await preview.pressControl('Add item');
  await preview.app.getByRole('checkbox').nth(6).scrollIntoViewIfNeeded();
  const field = await focusField(preview, 'Search apps');
  await page.keyboard.type('spot', { delay: 200 });
  await expect(field).toHaveValue('spot');
});
