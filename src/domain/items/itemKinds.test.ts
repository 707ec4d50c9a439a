import fc from 'fast-check';
import * as v from 'valibot';
import { inputArbitrary } from '../../../dev/testing/arbitraries';
import launchUrlExamples from '../../../fixtures/launch-urls.json';
import { DEFAULT_PRESET } from '../../constants/presets';
import { itemSchema } from './item';
import { createLaunchDraft } from './itemDrafts';
import {
  getLaunchUrl,
  normalizeChangedTarget,
  normalizeTarget,
  RULES_BY_KIND,
} from './itemKinds';

const PROPERTY_OPTIONS = { seed: 13, numRuns: 1000 };
/** The characters that Swift's URL(string:) parses without encoding them again. */
const RFC_3986_URL = /^(?:[\w\-.~:/?#@!$&'()*+,;=[\]]|%[\da-f]{2})+$/i;

const numberArbitrary = fc.string({
  unit: fc.constantFrom(...'01234567890123456789+*#,; -.()\u202D٣'),
});
const surroundInput = (prefix, suffix = '') =>
  fc.oneof(
    inputArbitrary,
    inputArbitrary.map(input => prefix + input + suffix),
  );

const INPUT_ARBITRARY_BY_KIND = {
  app: surroundInput('notes://'),
  web: surroundInput('https://example.org/'),
  automation: surroundInput('shortcuts://run-shortcut?name='),
  call: numberArbitrary,
  message: numberArbitrary,
  email: surroundInput('a', '@example.org'),
  directions: inputArbitrary,
};

const readOnlyParameter = url => [...url.searchParams.values()].join('&');

/** Reads a launch URL as the app that receives it does. */
const DECODER_BY_KIND = {
  web: url => url.href,
  automation: readOnlyParameter,
  call: url => decodeURIComponent(url.pathname),
  message: url => decodeURIComponent(url.pathname),
  email: url => decodeURIComponent(url.pathname),
  directions: readOnlyParameter,
};

function assertForAcceptedTargets(kind, assertTarget) {
  fc.assert(
    fc.property(INPUT_ARBITRARY_BY_KIND[kind], input => {
      const targetResult = normalizeTarget(kind, input);
      fc.pre(targetResult.ok);
      assertTarget(targetResult.value);
    }),
    PROPERTY_OPTIONS,
  );
}

test.each(launchUrlExamples)(
  'the $kind input $input opens $launchUrl on $platform',
  ({ kind, input, platform, launchUrl }) => {
    const target = normalizeTarget(kind, input).value;
    expect(getLaunchUrl({ kind, target }, platform)).toBe(launchUrl);
  },
);

describe.each(['dateTile', 'clockTile', 'countdownTile', 'spacer'])(
  'the kind %s',
  kind => {
    test('normalizes any input to no target', () => {
      expect(normalizeTarget(kind, 'example.org')).toEqual({
        ok: true,
        value: null,
      });
    });

    test('has no launch URL', () => {
      expect(getLaunchUrl({ kind, target: null }, 'ios')).toBeNull();
    });
  },
);

describe.each(
  Object.keys(RULES_BY_KIND).filter(kind => RULES_BY_KIND[kind].target),
)('the kind %s', kind => {
  test('refuses overlong input for its length', () => {
    expect(normalizeTarget(kind, `a${' '.repeat(40000)}b`).reason).toMatch(
      'too long',
    );
  });

  test('stores every target that it accepts', () => {
    assertForAcceptedTargets(kind, target => {
      const draft = createLaunchDraft({ kind, target }, '', DEFAULT_PRESET);
      expect(v.is(itemSchema, { ...draft, id: 'a' })).toBe(true);
    });
  });

  test('normalizes an accepted target to itself', () => {
    assertForAcceptedTargets(kind, target => {
      expect(normalizeTarget(kind, target).value).toBe(target);
    });
  });

  test('builds a launch URL that RFC 3986 allows', () => {
    assertForAcceptedTargets(kind, target => {
      expect(getLaunchUrl({ kind, target }, 'ios')).toMatch(RFC_3986_URL);
    });
  });
});

describe.each(['ios', 'android'])('on %s', platform => {
  test.each(Object.keys(DECODER_BY_KIND))(
    'the launch URL of the kind %s parses, and decodes to the accepted target',
    kind => {
      assertForAcceptedTargets(kind, target => {
        const url = new URL(getLaunchUrl({ kind, target }, platform));
        expect(DECODER_BY_KIND[kind](url)).toBe(target);
      });
    },
  );
});

describe.each([
  ['web', 'https://example.org/'],
  ['app', 'notes://'],
  ['automation', ''],
  ['directions', ''],
])('a target of kind %s', (kind, prefix) => {
  test('can have 2,048 characters', () => {
    expect(normalizeTarget(kind, prefix.padEnd(2048, 'x')).ok).toBe(true);
  });

  test('cannot have more', () => {
    expect(normalizeTarget(kind, prefix.padEnd(2049, 'x')).reason).toMatch(
      'The limit is 2048 characters',
    );
  });
});

describe.each([
  ['automation', 'shortcuts://run-shortcut?name=Log%20water'],
  ['automation', 'https://example.org/'],
  ['web', 'https://example.org/menu%20Sent%20from%20my%20phone'],
  ['web', 'https://wa.me/%E2%80%AD15550100123'],
  ['web', 'https://wikipedia/'],
])('the %s target %s of version 1', (kind, target) => {
  test('is still valid in storage', () => {
    const draft = createLaunchDraft({ kind, target }, '', DEFAULT_PRESET);
    expect(v.parse(itemSchema, { ...draft, id: 'a' }).target).toBe(target);
  });

  test('stays unchanged when its item is edited', () => {
    expect(normalizeChangedTarget({ kind, target }, kind, target).value).toBe(
      target,
    );
  });
});
