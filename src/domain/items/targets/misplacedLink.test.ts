/* eslint-disable no-script-url -- these URLs are inputs that must be refused */
import { findMisplacedLink } from './misplacedLink';

test.each([
  ['web', 'obsidian://open?vault=Notes', 'app', 'obsidian://open?vault=Notes'],
  ['web', 'Open obsidian://open', 'app', 'obsidian://open'],
  ['web', 'obsidian://open sent from my phone', 'app', 'obsidian://open'],
  ['web', 'Try “obsidian://open”.', 'app', 'obsidian://open'],
  ['web', 'Call tel:5550100', 'call', '5550100'],
  ['web', '<mailto:a@example.org>', 'email', 'a@example.org'],
  ['web', 'Anna <a@example.org>', 'email', 'a@example.org'],
  ['web', 'Run shortcuts://run-shortcut?name=Nap now', 'automation', 'Nap'],
  ['directions', 'maps.example/9K', 'web', 'https://maps.example/9K'],
  ['web', 'tel:+1-555-010-0123', 'call', '+15550100123'],
  ['web', 'sms:5550100', 'message', '5550100'],
  ['web', 'mailto:a@example.org', 'email', 'a@example.org'],
  ['web', 'a@example.org', 'email', 'a@example.org'],
  [
    'web',
    'shortcuts://run-shortcut?name=Log%20water',
    'automation',
    'Log water',
  ],
  ['app', 'tel:5550100', 'call', '5550100'],
  ['app', 'https://example.org/a', 'web', 'https://example.org/a'],
  ['call', 'sms:5550100', 'message', '5550100'],
  ['automation', 'obsidian://open', 'app', 'obsidian://open'],
  [
    'directions',
    'Café https://maps.example/9K',
    'web',
    'https://maps.example/9K',
  ],
])('in the %s field, %p is offered as %s', (fieldKind, input, kind, target) => {
  expect(findMisplacedLink(fieldKind, input, 'ios')).toEqual({ kind, target });
});

test.each([
  ['web', 'https://example.org/?next=app://home'],
  ['web', 'javascript://alert(1)'],
  ['web', 'tel:'],
  ['app', 'spotify://'],
  ['app', 'obsidian://open?url=https://example.org'],
  ['call', 'tel:5550100'],
  ['directions', '1 Main St'],
  ['directions', '1 Main St, Tel: 555 0100'],
])('in the %s field, %p is offered as nothing else', (fieldKind, input) => {
  expect(findMisplacedLink(fieldKind, input, 'ios')).toBeNull();
});

test('Android offers no automation', () => {
  const link = 'shortcuts://run-shortcut?name=Log%20water';
  expect(findMisplacedLink('web', link, 'android').kind).toBe('app');
});
