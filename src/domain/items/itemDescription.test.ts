import { DEFAULT_PRESET } from '../../constants/presets';
import { findCity } from './cities';
import { getItemDetail, getItemName } from './itemDescription';
import {
  createAutomationDraft,
  createClockDraft,
  createCountdownDraft,
  createDateDraft,
  createWebDraft,
} from './itemDrafts';

test('an item without a title is named after its kind', () => {
  expect(getItemName(createDateDraft(DEFAULT_PRESET))).toBe('Date and week');
});

test.each([
  [
    'https://example.org/',
    createWebDraft('', 'https://example.org/', DEFAULT_PRESET),
  ],
  [
    'Automation · Lights off',
    createAutomationDraft('Lights off', DEFAULT_PRESET),
  ],
  [
    'Countdown · Feb 4, 2027',
    createCountdownDraft('Trip', '2027-02-04', DEFAULT_PRESET),
  ],
  [
    'World clock · Tokyo, Japan',
    createClockDraft(findCity('jp-tokyo'), DEFAULT_PRESET),
  ],
  [
    'World clock · Unknown city',
    createClockDraft({ id: 'xx-atlantis', name: 'Atlantis' }, DEFAULT_PRESET),
  ],
])('an item is described as %p', (expected, draft) => {
  expect(getItemDetail(draft)).toBe(expected);
});
