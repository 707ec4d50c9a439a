import { fireEvent, screen, within } from '@testing-library/react-native';
import { createDraft } from '../../../dev/testing/deskLayout';
import { renderItemEditor } from '../../../dev/testing/itemEditor';
import {
  fillField,
  getControl,
  pressControl,
} from '../../../dev/testing/renderApp';
import { DEFAULT_PRESET, STYLE_PRESETS } from '../../constants/presets';
import { copyIconColors, resolvePreset } from '../../domain/icons/presets';
import { createDateDraft } from '../../domain/items/itemDrafts';

const SPOTIFY = createDraft('app', 'spotify://');
const PAPER_COLORS = copyIconColors(resolvePreset('paper'));
const COLOR_BUTTON_NAME = /^(Symbol|Text|Background|First|Second) color$/;

describe('presets', () => {
  test('one sets the symbol color and the background', async () => {
    const { original, readItem } = await renderItemEditor(SPOTIFY);
    await pressControl('Paper', 'radio');
    await pressControl('Save');
    expect(readItem()).toEqual({ ...original, ...PAPER_COLORS });
  });

  test('two rows are shown at first, whose last cell is More', async () => {
    await renderItemEditor(createDateDraft(DEFAULT_PRESET));
    expect(screen.getAllByRole('radio')).toHaveLength(2 * 6 - 1);
  });

  test('More shows them all', async () => {
    await renderItemEditor(createDateDraft(DEFAULT_PRESET));
    await pressControl('More presets');
    expect(screen.getAllByRole('radio')).toHaveLength(STYLE_PRESETS.length);
  });

  test("the item's own is shown without More", async () => {
    await renderItemEditor(createDateDraft(resolvePreset('slate')));
    expect(getControl('Slate', 'radio')).toBeChecked();
  });

  test("Brand gives a logo its brand's colors", async () => {
    const { readItem } = await renderItemEditor({
      ...SPOTIFY,
      ...PAPER_COLORS,
    });
    await pressControl('Brand', 'radio');
    await pressControl('Save');
    expect(readItem()).toMatchObject(SPOTIFY);
  });

  test("the layout's custom preset is offered", async () => {
    const customPreset = { ...PAPER_COLORS, symbolColor: '#123456' };
    const { readItem } = await renderItemEditor(SPOTIFY, {
      layoutSettings: { customPreset },
    });
    await pressControl('Custom', 'radio');
    await pressControl('Save');
    expect(readItem()).toMatchObject(customPreset);
  });

  test('a drag on Angle does not draw them again', async () => {
    const drawnColors = [];
    await renderItemEditor(
      { ...SPOTIFY, background: { ...SPOTIFY.background, angle: 5 } },
      {
        overrideServices: () => ({
          LinearGradient({ colors }) {
            drawnColors.push(colors);
            return null;
          },
        }),
      },
    );
    drawnColors.length = 0;
    fireEvent(screen.getByLabelText('Angle'), 'slidingStart', 5);
    fireEvent(screen.getByLabelText('Angle'), 'valueChange', 90);
    expect(new Set(drawnColors.flat())).toEqual(
      new Set(SPOTIFY.background.colors),
    );
  });
});

describe('the background', () => {
  test('takes the angle of the slider', async () => {
    const { readItem } = await renderItemEditor(SPOTIFY);
    fireEvent(screen.getByLabelText('Angle'), 'valueChange', 90);
    await pressControl('Save');
    expect(readItem().background).toEqual({ ...SPOTIFY.background, angle: 90 });
  });

  test('is previewed during a drag on Angle', async () => {
    await renderItemEditor(SPOTIFY);
    fireEvent(screen.getByLabelText('Angle'), 'slidingStart', 160);
    fireEvent(screen.getByLabelText('Angle'), 'valueChange', 90);
    const preview = within(screen.getByTestId('item-preview'));
    expect(preview.getByTestId('gradient')).toHaveProp('end', { x: 1, y: 0.5 });
  });

  test('None is stored with the colors, for a change back', async () => {
    const { readItem } = await renderItemEditor(SPOTIFY);
    await pressControl('None', 'tab');
    await pressControl('Save');
    expect(readItem().background).toEqual({
      ...SPOTIFY.background,
      type: 'none',
    });
  });

  test('None has no color to pick', async () => {
    await renderItemEditor(SPOTIFY);
    await pressControl('None', 'tab');
    expect(
      screen.queryAllByRole('button', { name: COLOR_BUTTON_NAME }),
    ).toEqual([]);
  });

  test("None is previewed in the label color of the layout's widget background", async () => {
    const widgetBackground = { type: 'solid', colors: ['#FFE3D3'], angle: 0 };
    await renderItemEditor(
      { ...SPOTIFY, symbol: 'text:S' },
      { layoutSettings: { widgetBackground } },
    );
    await pressControl('Plain', 'radio');
    const preview = within(screen.getByTestId('item-preview'));
    expect(preview.getByTestId('gradient')).toHaveProp('colors', [
      '#FFE3D3',
      '#FFE3D3',
    ]);
    expect(preview.getByText('S', { includeHiddenElements: true })).toHaveStyle(
      { color: '#000000' },
    );
  });
});

describe('Reset icon', () => {
  test("restores the brand's logo and colors", async () => {
    const { readItem } = await renderItemEditor({
      ...SPOTIFY,
      ...PAPER_COLORS,
      symbol: 'star',
    });
    await pressControl('Reset icon');
    await pressControl('Save');
    expect(readItem()).toMatchObject(SPOTIFY);
  });

  test("gives an unknown site its initial on the layout's preset", async () => {
    const { readItem } = await renderItemEditor(
      { ...createDraft('web', 'https://example.org/', 'Wiki'), symbol: 'web' },
      { layoutSettings: { presetId: 'paper' } },
    );
    await pressControl('Reset icon');
    await pressControl('Save');
    expect(readItem()).toMatchObject({ symbol: 'text:W', ...PAPER_COLORS });
  });

  test('is disabled while the icon is the default', async () => {
    await renderItemEditor(SPOTIFY);
    expect(getControl('Reset icon')).toBeDisabled();
  });
});

describe("an Android app's own icon", () => {
  const whatsapp = createDraft('app', 'android-app://com.whatsapp');
  const deviceState = { model: 'android' };
  const note = /^The app’s own icon is in use/;

  test('is shown and explained', async () => {
    await renderItemEditor(whatsapp, { deviceState });
    expect(
      within(screen.getByTestId('item-preview')).getByTestId('app-icon'),
    ).toBeOnTheScreen();
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('is not announced when the app is missing', async () => {
    await renderItemEditor(whatsapp, {
      deviceState: { ...deviceState, missingTargets: [whatsapp.target] },
    });
    expect(screen.queryByText(note)).toBeNull();
  });

  test('stays when only the title changes', async () => {
    const { readItem } = await renderItemEditor(whatsapp, { deviceState });
    await fillField('Title', 'Chat');
    await pressControl('Save');
    expect(readItem()).toMatchObject({ title: 'Chat', usesAppIcon: true });
  });

  test.each([
    ['preset', [['Paper', 'radio']]],
    ['symbol', [['Symbol'], ['Symbols', 'tab'], ['star', 'radio']]],
    ['color', [['Symbol color'], ['Black', 'radio'], ['Done']]],
  ])('is replaced by a chosen %s', async (_choice, controls) => {
    const { readItem } = await renderItemEditor(whatsapp, { deviceState });
    for (const [name, role] of controls) {
      await pressControl(name, role);
    }
    await pressControl('Save');
    expect(readItem().usesAppIcon).toBe(false);
  });

  test.each([
    ['a chosen preset', { usesAppIcon: false }],
    ['Uniform', { colorsBeforeUniform: copyIconColors(whatsapp) }],
  ])('returns with Reset icon after %s', async (_cause, fields) => {
    const { readItem } = await renderItemEditor(
      { ...whatsapp, ...PAPER_COLORS, ...fields },
      { deviceState },
    );
    await pressControl('Reset icon');
    await pressControl('Save');
    expect(readItem()).toMatchObject(whatsapp);
  });
});
