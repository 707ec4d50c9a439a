import { screen } from '@testing-library/react-native';
import { createDraft } from '../../../dev/testing/deskLayout';
import { renderItemEditor } from '../../../dev/testing/itemEditor';
import {
  fillField,
  openLayout,
  pressControl,
} from '../../../dev/testing/renderApp';

const SPOTIFY = createDraft('app', 'spotify://');
const APP_MESSAGE =
  "Couldn't open this app — try Guess scheme or an automation";
const FAILURES = [
  {
    kind: 'app',
    target: 'spotify://',
    missingTarget: 'spotify://',
    advice: APP_MESSAGE,
  },
  {
    kind: 'web',
    target: 'https://example.org/',
    missingTarget: 'https://',
    advice: /^Couldn’t open this website/,
  },
  {
    kind: 'automation',
    target: 'Lights off',
    missingTarget: 'shortcuts://',
    advice: /Install it from the App Store/,
  },
  {
    kind: 'call',
    target: '5550100',
    missingTarget: 'tel:',
    advice: /^Couldn’t start a call/,
  },
  {
    kind: 'message',
    target: '5550100',
    missingTarget: 'sms:',
    advice: /^Couldn’t start a message/,
  },
  {
    kind: 'email',
    target: 'a@example.org',
    missingTarget: 'mailto:',
    advice: /^Couldn’t start an email/,
  },
  {
    kind: 'directions',
    target: 'Home',
    missingTarget: 'https://maps',
    advice: /^Couldn’t open Maps/,
  },
];

function expectAdvice(kind, advice) {
  const guessButtons = screen.queryAllByRole('button', {
    name: 'Guess scheme',
  });
  expect(screen.getByText(advice)).toBeOnTheScreen();
  expect(guessButtons).toHaveLength(kind === 'app' ? 1 : 0);
}

async function repairWithAutomation() {
  const editor = await renderItemEditor(SPOTIFY, { hasOpenFailed: true });
  await pressControl('Use automation instead');
  await pressControl('Use automation');
  return editor;
}

describe.each(FAILURES)(
  'the advice for $kind',
  ({ kind, target, missingTarget, advice }) => {
    test('follows a failed Test', async () => {
      await renderItemEditor(createDraft(kind, target), {
        deviceState: { missingTargets: [missingTarget] },
      });
      await pressControl('Test');
      expectAdvice(kind, advice);
    });

    test("follows a widget's failed tap", async () => {
      await renderItemEditor(createDraft(kind, target), {
        hasOpenFailed: true,
      });
      expectAdvice(kind, advice);
    });
  },
);

test('the advice disappears when the target is edited', async () => {
  await renderItemEditor(SPOTIFY, { hasOpenFailed: true });
  await fillField('Opens', 'spotify2://');
  expect(screen.queryByText(APP_MESSAGE)).toBeNull();
});

test('a guessed scheme repairs the item and keeps its title and icon', async () => {
  const { original, readItem } = await renderItemEditor(SPOTIFY, {
    hasOpenFailed: true,
  });
  await pressControl('Guess scheme');
  await pressControl('Use spotifyapp://');
  expect(readItem()).toEqual({ ...original, target: 'spotifyapp://' });
});

test('a repair that changes nothing offers no Undo', async () => {
  await renderItemEditor(SPOTIFY, { hasOpenFailed: true });
  await pressControl('Guess scheme');
  await pressControl('Use spotify://');
  expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

describe('a repair with an automation', () => {
  test('keeps the title and icon', async () => {
    const { original, readItem } = await repairWithAutomation();
    expect(readItem()).toEqual({
      ...original,
      kind: 'automation',
      target: 'Open Spotify',
    });
  });

  test('is reverted by Undo in its message, in storage and in the form', async () => {
    const { original, readItem } = await repairWithAutomation();
    await pressControl('Undo');
    expect(readItem()).toEqual(original);
    expect(screen.getByLabelText('Opens')).toHaveDisplayValue('spotify://');
  });

  test("is reverted by the layout editor's Undo button", async () => {
    const { original, readItem } = await repairWithAutomation();
    await pressControl('Back');
    await openLayout('Desk');
    await pressControl('Undo last edit');
    expect(readItem()).toEqual(original);
  });
});

describe('an automation becomes an app', () => {
  test('with a guessed scheme', async () => {
    const { original, readItem } = await renderItemEditor(
      createDraft('automation', 'Open Day One', 'Day One'),
    );
    await pressControl('Open an app instead');
    await pressControl('Use dayone://');
    expect(readItem()).toEqual({
      ...original,
      kind: 'app',
      target: 'dayone://',
    });
  });

  test("with the catalog's scheme, where no guess finds it", async () => {
    const photos = createDraft('app', 'photos-redirect://');
    const { readItem } = await renderItemEditor({
      ...photos,
      kind: 'automation',
      target: 'Open Photos',
    });
    await pressControl('Open an app instead');
    await pressControl('Use photos-redirect://');
    expect(readItem()).toMatchObject(photos);
  });

  test('with an installed app on Android', async () => {
    const { readItem } = await renderItemEditor(
      createDraft('automation', 'Lights off'),
      {
        deviceState: { model: 'android' },
      },
    );
    await pressControl('Open an app instead');
    await fillField('Search installed apps', 'cafebar');
    await pressControl(/^Cafebar/);
    expect(readItem()).toMatchObject({
      kind: 'app',
      target: 'android-app://org.example.cafebar',
    });
  });
});
