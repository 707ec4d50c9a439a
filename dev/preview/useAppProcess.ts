import { useState } from 'react';
import type { Services } from '../../src/types/services';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeDevice } from '../fakes/fakeDevice';
import { BROWSER_VIEWS } from './browserViews';

export interface AppProcess {
  /** Null while the app is closed. Each start has a new `id`. */
  run: { id: number; services: Services } | null;
  startApp(initialUrl?: string): void;
  closeApp(): void;
  /** Delivers a link to the running app, or starts the app with it. */
  openLink(url: string): void;
}

let nextRunId = 0;

export function useAppProcess(device: FakeDevice): AppProcess {
  const createRun = (initialUrl?: string) => ({
    id: nextRunId++,
    services: createFakeServices(device, BROWSER_VIEWS, initialUrl),
  });
  const [run, setRun] = useState<AppProcess['run']>(createRun);
  return {
    run,
    startApp: initialUrl => setRun(createRun(initialUrl)),
    closeApp: () => setRun(null),
    openLink: url =>
      run ? device.events.url.emit(url) : setRun(createRun(url)),
  };
}
