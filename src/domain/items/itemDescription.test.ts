import { DEFAULT_PRESET } from '../../constants/presets';
import { findCity } from './cities';
import { getItemDetail, getItemName } from './itemDescription';
import {
  createAppDraft,
  createClockDraft,
  createCountdownDraft,
  createDateDraft,
  createLaunchDraft,
  createWebDraft,
} from './itemDrafts';

test('an item without a title is named after its kind', () => {
  expect(getItemName(createDateDraft(DEFAULT_PRESET))).toBe('Date and week');
});

test.each([
  [
    'Website · example.org/café',
    createWebDraft(
      '',
      'https://www.example.org/caf%C3%A9/?id=1',
      DEFAULT_PRESET,
    ),
  ],
  ['App · TikTok', createAppDraft('Clips', 'snssdk1233://', DEFAULT_PRESET)],
  ['App', createAppDraft('TikTok', 'snssdk1233://', DEFAULT_PRESET)],
  ['App', createAppDraft('Bank', 'xb42://', DEFAULT_PRESET)],
  [
    'Call · 5550100',
    createLaunchDraft(
      { kind: 'call', target: '5550100' },
      'Home',
      DEFAULT_PRESET,
    ),
  ],
  [
    'Automation · Lights off',
    createLaunchDraft(
      { kind: 'automation', target: 'Lights off' },
      'Dark',
      DEFAULT_PRESET,
    ),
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
