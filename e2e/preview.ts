import {
  expect,
  test as baseTest,
  type Locator,
  type Page,
} from '@playwright/test';
import { DEVICE_STORAGE_KEY } from '../dev/preview/deviceStorageKey';
import { TEST_TIMESTAMP } from '../dev/testing/testTime';

const HOLD_DURATION_MS = 600;
const EXPECTED_CONSOLE_ERRORS = [
  // Sheets and dialogs listen for Android's Back, which react-native-web reports as an error.
  'BackHandler is not supported',
  // React reports each error that a boundary catches.
  'isDatePickerFailing is true',
];

async function getCenter(locator: Locator) {
  // A trial hover waits until the element has stopped moving.
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the preview as a user would: the app, the simulated Home Screen and the controls. */
export class Preview {
  page: Page;
  app: Locator;
  homeScreen: Locator;
  controls: Locator;

  constructor(page) {
    this.page = page;
    this.app = page.getByRole('region', { name: 'App' });
    this.homeScreen = page.getByRole('region', { name: 'Home Screen' });
    this.controls = page.getByRole('complementary', { name: 'Controls' });
  }

  /** Opens the preview on a device in `deviceState`, which later reloads do not reset. */
  async startApp(deviceState = {}) {
    const state = {
      fixedTimestamp: TEST_TIMESTAMP,
      timeZone: 'Europe/Berlin',
      ...deviceState,
    };
    await this.page.addInitScript(
      ([key, json]) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? json),
      [DEVICE_STORAGE_KEY, JSON.stringify(state)],
    );
    await this.page.goto('/');
  }

  readDeviceState() {
    return this.page.evaluate(
      key => JSON.parse(localStorage.getItem(key)),
      DEVICE_STORAGE_KEY,
    );
  }

  getControl(role, name) {
    return this.app.getByRole(role, { name, exact: true }).last();
  }

  getText(text) {
    return this.app.getByText(text).filter({ visible: true }).last();
  }

  async pressControl(name, role = 'button') {
    await this.getControl(role, name).click();
  }

  async fillField(label, text) {
    await this.getControl('textbox', label).fill(text);
  }

  async pressPreviewControl(name) {
    await this.controls.getByRole('button', { name, exact: true }).click();
  }

  async selectPreviewOption(label, value) {
    await this.controls.getByLabel(label, { exact: true }).selectOption(value);
  }

  /** Taps the scrim above the sheet. */
  async closeSheet() {
    await this.getControl('button', 'Close').click({
      position: { x: 40, y: 12 },
    });
  }

  async createLayout(name) {
    await this.pressControl(/^(Create|New layout)$/);
    await this.fillField('Name', name);
    await this.pressControl('Create');
  }

  async openLayout(name) {
    await this.pressControl(new RegExp(`^${name}, \\d+ item`));
  }

  async duplicateLayout(name) {
    await this.pressControl(`Actions for ${name}`);
    await this.pressControl(/^Duplicate/);
  }

  async deleteLayout(name) {
    await this.pressControl(`Actions for ${name}`);
    await this.pressControl('Delete');
    await this.getText('will be deleted').waitFor();
    await this.pressControl('Delete');
  }

  async openAddTab(tabName) {
    await this.pressControl('Add item');
    await this.pressControl(tabName, 'tab');
  }

  async addApps(...names) {
    await this.pressControl('Add item');
    for (const name of names) {
      await this.fillField('Search apps', name);
      await this.pressControl(new RegExp(`^${name},`), 'checkbox');
    }
    await this.pressControl(/^Done/);
  }

  getTile(name) {
    return this.getControl('button', new RegExp(`^${name}, item \\d+`));
  }

  getTiles() {
    return this.app.getByRole('button', { name: /, item \d+/ });
  }

  async getTileNames() {
    const labels = await this.getTiles().evaluateAll(tiles =>
      tiles.map(tile => tile.ariaLabel),
    );
    return labels.map(label => label.replace(/, item \d+.*/, ''));
  }

  async expectTiles(names) {
    await expect.poll(() => this.getTileNames()).toEqual(names);
  }

  /** Creates the layout "Live" and opens the form for one kind of live tile. */
  async addLiveTileLayout(kindLabel) {
    await this.createLayout('Live');
    await this.openAddTab('Live tile');
    await this.pressControl(kindLabel, 'tab');
  }

  async holdTile(name, holdDurationMs = HOLD_DURATION_MS) {
    const { x, y } = await getCenter(this.getTile(name));
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.waitForTimeout(holdDurationMs);
  }

  async openItemMenu(name) {
    await this.holdTile(name);
    await this.page.mouse.up();
  }

  async dragTile(name, targetName, { holdDurationMs = HOLD_DURATION_MS } = {}) {
    await this.dragTileTo(name, this.getTile(targetName), holdDurationMs);
  }

  async dragTileTo(name, targetCell, holdDurationMs = HOLD_DURATION_MS) {
    const target = await getCenter(targetCell);
    await this.holdTile(name, holdDurationMs);
    await this.page.mouse.move(target.x, target.y, { steps: 10 });
    await this.page.waitForTimeout(HOLD_DURATION_MS);
    await this.page.mouse.up();
  }

  /** Touches a tile for `holdDurationMs`, moves the finger `stepCount` times by `step` if given, and lifts it. */
  async touchTile(
    name,
    { holdDurationMs = HOLD_DURATION_MS, step = null, stepCount = 10 } = {},
  ) {
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const { x, y } = await getCenter(this.getTile(name));
    await sendTouch('touchStart', [{ x, y }]);
    await this.page.waitForTimeout(holdDurationMs);
    for (let index = 1; step && index <= stepCount; index++) {
      await sendTouch('touchMove', [
        { x: x + index * step.x, y: y + index * step.y },
      ]);
    }
    await sendTouch('touchEnd', []);
  }

  async addWidget(sizeLabel, layoutName) {
    await this.homeScreen
      .getByRole('button', { name: `Add ${sizeLabel} widget` })
      .click();
    const widgets = this.homeScreen.getByRole('group');
    const widget = widgets.nth((await widgets.count()) - 1);
    await widget
      .getByLabel('Layout', { exact: true })
      .selectOption({ label: layoutName });
    return widget;
  }

  async expectWidgetTiles(widget, names) {
    const links = widget.getByRole('link');
    await expect
      .poll(() =>
        links.evaluateAll(elements => elements.map(link => link.ariaLabel)),
      )
      .toEqual(names);
  }

  async expectOpenedUrl(url) {
    await expect(this.homeScreen.getByRole('status')).toHaveText(
      `Opened ${url}`,
    );
  }
}

/** Every test also fails on an uncaught error, a console error or a request that is not for the preview's own files. */
export const test = baseTest.extend<{ preview: Preview }>({
  async preview({ page, baseURL }, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !EXPECTED_CONSOLE_ERRORS.some(text => message.text().includes(text))
      ) {
        problems.push(message.text());
      }
    });
    page.on('websocket', socket =>
      problems.push(`WebSocket to ${socket.url()}`),
    );
    page.on('request', request => {
      const isStaticFile = [
        'document',
        'script',
        'stylesheet',
        'font',
        'image',
      ].includes(request.resourceType());
      if (!isStaticFile || !request.url().startsWith(baseURL)) {
        problems.push(`network request to ${request.url()}`);
      }
    });
    await runTest(new Preview(page));
    expect(problems).toEqual([]);
  },
});
