import { test } from './preview';

// Builds a gallery of widgets from an empty install, through the screens alone.

test.use({ viewport: { width: 1400, height: 1400 }, deviceScaleFactor: 1.5 });
test.setTimeout(600_000);

async function createGrid(preview, name, sizeLabel, ...stepperNames) {
  await preview.createLayout(name);
  await preview.pressControl(sizeLabel, 'tab');
  for (const stepperName of stepperNames) {
    await preview.pressControl(stepperName);
  }
}

/** Each item is an app's name, or a function that adds it in the open Add item sheet. */
async function addItems(preview, items, controlName = 'Add item') {
  await preview.pressControl(controlName);
  for (const item of items) {
    if (typeof item === 'function') {
      await item(preview);
    } else {
      await preview.pressControl('App', 'tab');
      await preview.fillField('Search apps', item);
      await preview.pressControl(new RegExp(`^${item},`), 'checkbox');
    }
  }
  await preview.pressControl(/^Done/);
}

async function applyStyle(preview, backgroundName, presetName = null) {
  await preview.pressControl('Style');
  await preview.pressControl(`${backgroundName} background`, 'radio');
  if (presetName) {
    await preview.pressControl(presetName, 'radio');
    await preview.pressControl('Apply to all');
  }
  await preview.closeSheet();
}

async function moveSlider(preview, name, fraction) {
  await preview.pressControl('Style');
  const slider = preview.getControl('slider', name);
  await slider.hover();
  const { x, y, width } = await slider.boundingBox();
  await preview.page.mouse.down();
  await preview.page.mouse.move(x + width * fraction, y, { steps: 5 });
  await preview.page.mouse.up();
  await preview.closeSheet();
}

async function placeWidget(preview, sizeLabel, name) {
  await preview.pressControl('Back');
  await preview.addWidget(sizeLabel, name);
}

function createAction(actionName, fieldLabel, target, title) {
  return async preview => {
    await preview.pressControl('App', 'tab');
    await preview.fillField('Search apps', '');
    await preview.pressControl(actionName);
    await preview.fillField(fieldLabel, target);
    await preview.fillField('Title (optional)', title);
    await preview.pressControl(`Add ${actionName.toLowerCase()}`);
  };
}

function createWebsite(address, title = '') {
  return async preview => {
    await preview.pressControl('Website', 'tab');
    await preview.fillField('Web address', address);
    await preview.fillField('Title (optional)', title);
    await preview.pressControl('Add website');
  };
}

async function addDate(preview) {
  await preview.pressControl('Live tile', 'tab');
  await preview.pressControl('Date and week', 'tab');
  await preview.pressControl('Add date tile');
}

async function addTokyoClock(preview) {
  await preview.pressControl('Live tile', 'tab');
  await preview.pressControl('World clock', 'tab');
  await preview.fillField('Search cities', 'Tokyo');
  await preview.pressControl(/^Tokyo/);
  await preview.pressControl('Add world clock');
}

async function addCountdown(preview) {
  await preview.pressControl('Live tile', 'tab');
  await preview.pressControl('Countdown', 'tab');
  await preview.pressControl('Add countdown');
}

const addCall = createAction('Call', 'Phone number', '555 0100', 'Mom');
const addMessage = createAction('Message', 'Phone number', '555 0101', 'Dad');
const POPULAR_APPS =
  'WhatsApp Instagram TikTok Telegram Discord YouTube Spotify Netflix X Threads Gmail Maps ChatGPT Claude Notion Amazon Uber PayPal Airbnb Duolingo Reddit Signal Strava Photos';

test('gallery: logos and row counts', async ({ preview }) => {
  await preview.startApp();
  await createGrid(preview, 'Home', 'Large', 'More columns', 'More rows');
  await addItems(preview, [...POPULAR_APPS.split(' '), addDate]);
  await preview.pressControl('Labels', 'switch');
  await preview.app.screenshot({ path: 'screenshots/gallery/editor.png' });
  await placeWidget(preview, 'Large', 'Home');

  await createGrid(preview, 'Favorites', 'Small', 'More rows');
  await addItems(preview, ['WhatsApp', 'TikTok', 'Spotify', 'ChatGPT']);
  await preview.pressControl('Labels', 'switch');
  await placeWidget(preview, 'Small', 'Favorites');

  await createGrid(
    preview,
    'Round',
    'Small',
    'More columns',
    'More rows',
    'More rows',
  );
  await addItems(preview, [
    addDate,
    addTokyoClock,
    addCountdown,
    ...'Telegram Discord X Uber Notion Gmail'.split(' '),
  ]);
  await preview.pressControl('Labels', 'switch');
  await applyStyle(preview, 'White');
  await moveSlider(preview, 'Corner radius', 1);
  await placeWidget(preview, 'Small', 'Round');

  await createGrid(preview, 'Work', 'Medium');
  await addItems(preview, [
    createWebsite('jira.example.org'),
    createWebsite('grafana.example.org'),
    createWebsite('wiki.example.org', 'Wiki'),
    createWebsite('payroll.example.org', 'Payroll'),
    addCall,
    addMessage,
    createAction('Email', 'Email address', 'help@example.org', 'Support'),
    createAction('Directions', 'Destination', '1 Main St', 'Home'),
  ]);
  await placeWidget(preview, 'Medium', 'Work');
  await preview.app.screenshot({ path: 'screenshots/gallery/layouts.png' });
  await preview.homeScreen.screenshot({
    path: 'screenshots/gallery/logos.png',
  });
});

test('gallery: backgrounds, gaps and symbols without a tile', async ({
  preview,
}) => {
  await preview.startApp();
  await createGrid(preview, 'Pastel', 'Medium', 'More columns');
  await addItems(preview, ['WhatsApp', 'Instagram', 'Telegram']);
  await addItems(preview, [addCall, addMessage], 'Free, cell 6');
  await addItems(preview, ['Spotify', 'YouTube'], 'Free, cell 9');
  await applyStyle(preview, 'Blush', 'Custom');
  await placeWidget(preview, 'Medium', 'Pastel');

  await createGrid(preview, 'Plain', 'Medium');
  await addItems(preview, [
    addCall,
    ...'WhatsApp Gmail Maps Spotify Notion ChatGPT X'.split(' '),
  ]);
  await preview.pressControl('Labels', 'switch');
  await applyStyle(preview, 'Black', 'Plain');
  await placeWidget(preview, 'Medium', 'Plain');

  await createGrid(preview, 'Night', 'Large');
  await addItems(preview, [addDate]);
  await addItems(preview, [addTokyoClock], 'Free, cell 4');
  await addItems(
    preview,
    'WhatsApp Telegram Signal Discord Spotify YouTube Netflix TikTok'.split(
      ' ',
    ),
    'Free, cell 9',
  );
  await applyStyle(preview, 'Navy');
  await placeWidget(preview, 'Large', 'Night');
  await preview.homeScreen.screenshot({
    path: 'screenshots/gallery/backgrounds.png',
  });
});
