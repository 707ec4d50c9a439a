import path from 'node:path';
import { COLORS_BY_APPEARANCE } from '../../src/constants/theme';
import {
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  WIDGET_PADDING,
} from '../../src/constants/widgetSizes';
import {
  APP_DIRECTORY,
  findCaptures,
  flattenElements,
  listFiles,
  readAppSources,
  readResource,
  readText,
  readXml,
  RESOURCE_DIRECTORY,
} from './androidProject';

/** The views that RemoteViews inflates on Android 8, less the collection views. */
const REMOTE_VIEW_TAGS = [
  'AnalogClock',
  'Button',
  'Chronometer',
  'FrameLayout',
  'GridLayout',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'ProgressBar',
  'RelativeLayout',
  'TextClock',
  'TextView',
  'ViewFlipper',
  'ViewStub',
];

/** Returns the resources that a file declares, each in the form "type/name". */
function getDeclarations(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return readXml(filePath).children.map(
      element => `${element.tag}/${element.attributes.name}`,
    );
  }
  return [
    `${type}/${path.basename(filePath, '.xml')}`,
    ...findCaptures(readText(filePath), /@\+(id\/\w+)/g),
  ];
}

function getKotlinReferences(sources: string[]): string[] {
  return findCaptures(sources.join('\n'), /(?<![\w.])R\.(\w+\.\w+)/g).map(
    reference => reference.replace('.', '/'),
  );
}

function getXmlReferences(filePath: string): string[] {
  return findCaptures(readText(filePath), /[">]@([a-z]+\/[\w.]+)/g);
}

const resourceFiles = listFiles(RESOURCE_DIRECTORY, '.xml');
// A resource that exists only under a qualifier, such as night, is missing on other devices.
const declarations = resourceFiles
  .filter(filePath => !path.dirname(filePath).match(/values-[^/]+$/))
  .flatMap(getDeclarations);
const references = [
  ...getKotlinReferences(readAppSources()),
  ...listFiles(path.join(APP_DIRECTORY, 'src'), '.xml').flatMap(
    getXmlReferences,
  ),
];

describe('references', () => {
  test('every R. and @ reference resolves', () => {
    expect(references.filter(name => !declarations.includes(name))).toEqual([]);
  });

  test('every resource is referenced', () => {
    expect(
      resourceFiles
        .flatMap(getDeclarations)
        .filter(name => !references.includes(name)),
    ).toEqual([]);
  });
});

describe('widget layouts', () => {
  const widgetLayouts = new Set(
    [
      ...getKotlinReferences(readAppSources('widget')),
      ...getXmlReferences(
        path.join(RESOURCE_DIRECTORY, 'xml/grid_widget_info.xml'),
      ),
    ].filter(name => name.startsWith('layout/')),
  );

  test.each([...widgetLayouts])(
    '%s uses only views that RemoteViews allows',
    name => {
      const tags = flattenElements(readResource(name)).map(view => view.tag);

      expect(tags.filter(tag => !REMOTE_VIEW_TAGS.includes(tag))).toEqual([]);
    },
  );

  test('the grid has the padding that the grid metrics assume', () => {
    const rows = readResource('layout/widget_grid').children.find(
      view => view.attributes['android:id'] === '@+id/rows',
    );

    expect(rows?.attributes['android:padding']).toBe(`${WIDGET_PADDING}dp`);
  });

  test("the label has the size of the editor's label", () => {
    const style = readResource('values/widget_styles').children.find(
      element => element.attributes.name === 'CellLabel',
    );
    const items = style!.children.map(item => [
      item.attributes.name,
      item.text,
    ]);

    expect(Object.fromEntries(items)).toMatchObject({
      'android:layout_height': `${LABEL_HEIGHT}dp`,
      'android:textSize': `${LABEL_FONT_SIZE}dp`,
    });
  });
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
] as const)('the %s colors equal the theme tokens', (appearance, directory) => {
  const colors = readResource(`${directory}/theme_colors`)
    .children.filter(element => element.tag === 'color')
    .map(element => [
      element.attributes.name.replace(/_(\w)/g, (_, letter) =>
        letter.toUpperCase(),
      ),
      element.text,
    ]);

  expect(COLORS_BY_APPEARANCE[appearance]).toMatchObject(
    Object.fromEntries(colors),
  );
});
