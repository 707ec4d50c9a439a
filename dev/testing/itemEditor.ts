import { createDeskRecord } from './deskLayout';
import { getStoredItems, renderApp } from './renderApp';
import { createLibraryState } from './sampleState';

/**
 * Starts the app with one layout, "Desk", on the editor of its only item, as a widget's link does.
 * `readItem` returns that item as it is stored at the time.
 */
export async function renderItemEditor(
  draft,
  {
    deviceState = {},
    layoutSettings = {},
    hasOpenFailed = false,
    overrideServices = () => ({}),
  } = {},
) {
  const record = createDeskRecord([draft], layoutSettings);
  const [original] = record.items;
  const query = hasOpenFailed ? '?failed=1' : '';
  const device = await renderApp(
    { ...createLibraryState([record]), ...deviceState },
    { initialUrl: `pegboard://item/${original.id}${query}`, overrideServices },
  );
  return {
    device,
    original,
    readItem: () => getStoredItems(device, 'Desk')[0],
  };
}
