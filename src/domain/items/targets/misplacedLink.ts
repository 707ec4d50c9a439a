import type { PlatformName } from '../../../types/services';
import { removeInvisibleMarks, sanitizeText } from '../../../utils/text';
import type { LaunchKind, LaunchTarget } from '../item';
import { normalizeTarget } from '../itemKinds';
import { findAutomationName } from './automation';
import { trimPunctuation } from './punctuation';
import { SCHEMELESS_LINK } from './targetInput';

/** The first pattern that matches decides. Its match is the input for that kind's field. */
const LINK_PATTERNS: [LaunchKind, RegExp][] = [
  ['call', /^tel:.*|[\s(<]tel:\S.*/i],
  ['message', /^sms:.*|[\s(<]sms:\S.*/i],
  ['email', /^mailto:.*|[\s(<[]mailto:\S+|^[^/:@]+@[^\s/:@]+$/i],
  ['app', /(?:^|[\s(<["'`‘“„«])(?!https?:)[a-z][a-z\d+.-]*:\/\/\S*/i],
  ['web', /^.*https?:\/\/.*|^www\..*/i],
  ['web', SCHEMELESS_LINK],
];

function identifyLink(
  text: string,
  platform: PlatformName,
): { kind: LaunchKind; input: string } | undefined {
  const [link] = LINK_PATTERNS.flatMap(([kind, pattern]) => {
    const match = pattern.exec(text)?.[0];
    return match === undefined
      ? []
      : { kind, input: match === text ? text : trimPunctuation(match) };
  });
  // A runner link that starts the text is read whole, since its name can have unencoded spaces.
  const runnerLink = [text, trimPunctuation(link?.input ?? text)].find(
    findAutomationName,
  );
  return platform === 'ios' && runnerLink
    ? { kind: 'automation', input: runnerLink }
    : link;
}

/** Returns the target that `input` is, if that has another kind than the field's `fieldKind`. */
export function findMisplacedLink(
  fieldKind: LaunchKind,
  input: string,
  platform: PlatformName,
): LaunchTarget | null {
  const link = identifyLink(
    removeInvisibleMarks(sanitizeText(input)),
    platform,
  );
  if (link === undefined || link.kind === fieldKind) {
    return null;
  }
  const targetResult = normalizeTarget(link.kind, link.input);
  return targetResult.ok
    ? { kind: link.kind, target: targetResult.value }
    : null;
}
