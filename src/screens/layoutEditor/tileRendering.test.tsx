import { advanceClock } from '../../../dev/fakes/fakeClock';
import { createSampleRecords } from '../../../dev/sampleData';
import {
  changeDevice,
  fillField,
  pressControl,
  pressTile,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createLibraryState } from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';

/** Opens "Home". Each tile renders one gradient, whose first color identifies the item. */
async function openHomeAndObserveTiles() {
  const [home] = createSampleRecords(TEST_TIMESTAMP);
  const renderedColors = [];
  function LinearGradient({ colors }) {
    renderedColors.push(colors[0]);
    return null;
  }
  const device = await renderApp(createLibraryState([home]), {
    initialUrl: `pegboard://layout/${home.layout.id}`,
    overrideServices: () => ({ LinearGradient }),
  });
  const getKinds = () =>
    home.items
      .filter(item => renderedColors.includes(item.background.colors[0]))
      .map(item => item.kind);
  return { device, home, renderedColors, getKinds };
}

test('a minute tick renders only the live tiles', async () => {
  const { device, renderedColors, getKinds } = await openHomeAndObserveTiles();
  renderedColors.length = 0;
  await changeDevice(() => advanceClock(device));
  expect(getKinds()).toEqual(['dateTile', 'clockTile', 'countdownTile']);
});

test('saving one item renders only that tile', async () => {
  const { home, renderedColors } = await openHomeAndObserveTiles();
  await pressTile('Spotify');
  await fillField('Title', 'Songs');
  renderedColors.length = 0;
  await pressControl('Save');
  const spotify = home.items.find(item => item.title === 'Spotify');
  expect(new Set(renderedColors)).toEqual(
    new Set([spotify.background.colors[0]]),
  );
});
