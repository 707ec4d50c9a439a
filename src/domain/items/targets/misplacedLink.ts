import type { PlatformName } from '../../../types/services';
import { removeInvisibleMarks, sanitizeText } from '../../../utils/text';
import type { LaunchKind, LaunchTarget } from '../item';
import { normalizeTarget } from '../itemKinds';
import { findAutomationName } from './automation';

/** The first pattern that matches decides. Its match is the input for that kind's field. */
const LINK_PATTERNS: [LaunchKind, RegExp][] = [
  ['call', /^tel:.*/i],
  ['message', /^sms:.*/i],
  ['email', /^mailto:.*|^[^\s/:@]+@[^\s/:@]+$/i],
  ['app', /(?:^|\s)(?!https?:)[a-z][a-z\d+.-]*:\/\/.*/i],
  ['web', /^.*https?:\/\/.*|^www\..*/i],
];

function identifyLink(
  text: string,
  platform: PlatformName,
): { kind: LaunchKind; input: string } | undefined {
  if (platform === 'ios' && findAutomationName(text)) {
    return { kind: 'automation', input: text };
  }
  return LINK_PATTERNS.flatMap(([kind, pattern]) => {
    const input = pattern.exec(text)?.[0];
    return input === undefined ? [] : { kind, input };
  })[0];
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
