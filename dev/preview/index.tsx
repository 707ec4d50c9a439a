import { createRoot } from 'react-dom/client';
import { MINUTE_MS } from '../../src/constants/time';
import { createFakeDevice } from '../fakes/fakeDevice';
import { emulateBoardTouches } from './boardTouches';
import { DEVICE_STORAGE_KEY } from './deviceStorageKey';
import { emulateDragDismissal } from './keyboardDismissal';
import { Preview } from './Preview';

const device = createFakeDevice({
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'),
});
device.subscribe(state =>
  localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)),
);

function scheduleMinuteTick(): void {
  setTimeout(() => {
    device.events.minuteTick.emit();
    scheduleMinuteTick();
  }, MINUTE_MS - (Date.now() % MINUTE_MS));
}

// React Navigation would replace the page's title with each route's name.
Object.defineProperty(document, 'title', { set() {} });
scheduleMinuteTick();
emulateBoardTouches();
emulateDragDismissal();
createRoot(document.getElementById('root')!).render(
  <Preview device={device} />,
);
