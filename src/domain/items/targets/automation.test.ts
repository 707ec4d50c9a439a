import { buildAutomationUrl, normalizeAutomationName } from './automation';

test.each([
  ['Tea & Toast + 1', 'Tea%20%26%20Toast%20%2B%201'],
  ['100% #1?=', '100%25%20%231%3F%3D'],
  ['Café ☕', 'Caf%C3%A9%20%E2%98%95'],
])('the name %p is encoded in the URL', (name, encodedName) => {
  expect(buildAutomationUrl(name)).toBe(
    `shortcuts://run-shortcut?name=${encodedName}`,
  );
});

test('a name is trimmed and keeps its case and inner spaces', () => {
  expect(normalizeAutomationName(' Lights  Off\n').value).toBe('Lights  Off');
});

test('a blank name is refused', () => {
  expect(normalizeAutomationName(' \n').reason).toBe(
    'Enter the name of the shortcut.',
  );
});

test.each([
  ['shortcuts://run-shortcut?name=Log%20water', 'Log water'],
  ['Shortcuts://run-shortcut?input=text&name=Log%20water&text=1', 'Log water'],
  ['shortcuts://x-callback-url/run-shortcut?name=Tea%20%26%201+1', 'Tea & 1+1'],
  ['shortcuts://run-shortcut?name=100% dark', '100% dark'],
  ['shortcuts://run\u200B-shortcut?name=Log%20water', 'Log water'],
])('the runner link %s gives the name %p', (input, expected) => {
  expect(normalizeAutomationName(input).value).toBe(expected);
});

test.each([
  'https://www.icloud.com/shortcuts/0a1b2c',
  'icloud.com/shortcuts/0a1b2c',
  'www.example.org',
  'shortcuts://run-shortcut?name=',
  'obsidian://open',
  'tel:5550100',
])('the link %s is refused with a request for the name', input => {
  expect(normalizeAutomationName(input).reason).toMatch(
    'Enter the shortcut’s name',
  );
});

test.each(['Alarm: 7 am', 'Open example.org', 'SMS: running late'])(
  '%p is a name, not a link',
  name => {
    expect(normalizeAutomationName(name).value).toBe(name);
  },
);
