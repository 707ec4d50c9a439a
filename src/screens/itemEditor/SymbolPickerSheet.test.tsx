import { screen, within } from '@testing-library/react-native';
import { createDraft } from '../../../dev/testing/deskLayout';
import { renderItemEditor } from '../../../dev/testing/itemEditor';
import {
  fillField,
  getControl,
  pressControl,
} from '../../../dev/testing/renderApp';

const WEBSITE = createDraft('web', 'https://example.org/', 'Wiki');

async function openPicker(draft = WEBSITE) {
  const editor = await renderItemEditor(draft);
  await pressControl('Symbol');
  return editor;
}

async function submitText(text) {
  await pressControl('Text', 'tab');
  await fillField('Letters or emoji', text);
  await pressControl('Use text');
}

test.each([
  ['Symbols', 'guitar', 'guitar electric', 'guitar-electric'],
  ['Symbols', 'grafana', 'Grafana logo', 'logo:grafana'],
  ['Logos', 'guitar', 'guitar electric', 'guitar-electric'],
])(
  'under %s, a search for %p offers %p',
  async (tab, query, name, expected) => {
    const { original, readItem } = await openPicker();
    await pressControl(tab, 'tab');
    await fillField('Search symbols and logos', query);
    await pressControl(name, 'radio');
    await pressControl('Save');
    expect(readItem()).toEqual({ ...original, symbol: expected });
  },
);

test("Logos starts with the catalog's brands", async () => {
  await openPicker();
  await pressControl('Logos', 'tab');
  expect(getControl('WhatsApp logo', 'radio')).toBeOnTheScreen();
});

test('an item with a logo opens on Logos, with that logo selected', async () => {
  await openPicker(createDraft('app', 'whatsapp://'));
  expect(getControl('WhatsApp logo', 'radio')).toBeChecked();
});

test('a search without results gives the next step', async () => {
  await openPicker();
  await fillField('Search symbols and logos', 'qqqqzzzz');
  expect(screen.getByText(/^Try a brand’s name/)).toBeOnTheScreen();
});

test('typed text is stored as the symbol', async () => {
  const { readItem } = await openPicker();
  await submitText(' HR ');
  await pressControl('Save');
  expect(readItem().symbol).toBe('text:HR');
});

test.each([
  ['', 'Enter one or two characters, or one emoji.'],
  ['ABC', 'Only two characters fit on an icon.'],
  ['🎧🎸', 'An emoji fills the icon. Keep one, on its own.'],
])('the text %p is refused with its cause', async (text, expectedReason) => {
  await openPicker();
  await submitText(text);
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('closing on typed text asks first', async () => {
  await openPicker();
  await pressControl('Text', 'tab');
  await fillField('Letters or emoji', 'HR');
  await pressControl('Close');
  expect(getControl('Keep editing')).toBeOnTheScreen();
});

describe('an unknown logo', () => {
  const draft = { ...WEBSITE, symbol: 'logo:notinthefont' };

  test("shows the title's initial", async () => {
    await renderItemEditor(draft);
    const preview = within(screen.getByTestId('item-preview'));
    expect(
      preview.getByText('W', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('keeps its stored value through a Save', async () => {
    const { readItem } = await renderItemEditor(draft);
    await fillField('Title', 'Payroll');
    await fillField('Web address', 'youtu.be');
    await pressControl('Paper', 'radio');
    await pressControl('Save');
    expect(readItem()).toMatchObject({
      title: 'Payroll',
      symbol: 'logo:notinthefont',
    });
  });
});
