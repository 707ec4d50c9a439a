import { expect } from '@playwright/test';
import { createLargeRecords, createSampleRecords } from '../dev/sampleData';
import { createLibraryState } from '../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../dev/testing/testTime';
import { test } from './preview';

const LONG_NAME = 'Weekday morning commute';
const [home] = createSampleRecords(TEST_TIMESTAMP);

async function expectWholeText(container, text) {
  const element = container.getByText(text, { exact: true });
  await expect(element).toBeInViewport({ ratio: 0.99 });
  expect(
    await element.evaluate(node => node.scrollWidth - node.clientWidth),
  ).toBe(0);
}

for (const model of ['iphone', 'smallIphone']) {
  test.describe(`two copies of a long name on ${model}`, () => {
    test.beforeEach(async ({ preview }) => {
      const record = { ...home, layout: { ...home.layout, name: LONG_NAME } };
      await preview.startApp({ ...createLibraryState([record]), model });
      await preview.duplicateLayout(LONG_NAME);
      await preview.duplicateLayout(LONG_NAME);
    });

    test('show their suffixes on the cards', async ({ preview }) => {
      for (const suffix of ['copy 2', 'copy']) {
        const card = preview.getControl(
          'button',
          new RegExp(`^${LONG_NAME} ${suffix},`),
        );
        await card.scrollIntoViewIfNeeded();
        await expectWholeText(card, suffix);
      }
    });

    test("show the suffix in the editor's title", async ({ preview }) => {
      await preview.openLayout(`${LONG_NAME} copy 2`);
      await expectWholeText(
        preview.getControl('heading', `${LONG_NAME} copy 2`),
        'copy 2',
      );
    });

    test("show the suffix in the menu's title", async ({ preview }) => {
      await preview.pressControl(`Actions for ${LONG_NAME} copy 2`);
      await expectWholeText(preview.app.getByRole('dialog'), 'copy 2');
    });
  });

  test(`the message after deleting the last layout is above Create on ${model}`, async ({
    preview,
  }) => {
    await preview.startApp({ ...createLibraryState([home]), model });
    await preview.deleteLayout('Home');
    const undo = await preview.getControl('button', 'Undo').boundingBox();
    const create = await preview.getControl('button', 'Create').boundingBox();
    expect(undo.y + undo.height).toBeLessThan(create.y);
  });
}

test('a 15th layout is in view after going back from its editor', async ({
  preview,
}) => {
  await preview.startApp(
    createLibraryState(createLargeRecords(14, 4, TEST_TIMESTAMP)),
  );
  await preview.createLayout('Desk');
  await preview.pressControl('Back');
  await expect(preview.getControl('button', /^Desk, 0 items/)).toBeInViewport({
    ratio: 0.99,
  });
});

test('a copy that is already in view does not scroll the list', async ({
  preview,
  page,
}) => {
  await preview.startApp(
    createLibraryState(createLargeRecords(14, 4, TEST_TIMESTAMP)),
  );
  await preview.duplicateLayout('毎日使うアプリとウェブサイト');
  await page.getByRole('button', { name: /, new copy$/ }).waitFor();
  await page
    .getByRole('button', { name: /, new copy$/ })
    .waitFor({ state: 'detached' });
  await expect(preview.getControl('button', 'Unlock')).toBeInViewport({
    ratio: 0.99,
  });
});

test('on a tablet, the cards fill the width', async ({ preview }) => {
  await preview.startApp({
    ...createLibraryState(createSampleRecords(TEST_TIMESTAMP).slice(0, 2)),
    model: 'ipadPortrait',
  });
  const first = await preview.getControl('button', /^Home, /).boundingBox();
  const last = await preview.getControl('button', /^Work, /).boundingBox();
  expect(last.x + last.width - first.x).toBeCloseTo(780);
});
