import { createFailure } from '../../../utils/result';
import { removeInvisibleMarks, sanitizeText } from '../../../utils/text';
import { containsLink, createTargetNormalizer } from './targetInput';
import { checkEncodedLength, decodeUrlComponent } from './urlEncoding';

export const CREATE_SHORTCUT_URL = 'shortcuts://create-shortcut';
const RUN_SHORTCUT_URL =
  /^shortcuts:\/\/(?:x-callback-url\/)?run-shortcut\/?\?(?:[^&]*&)*?name=([^&]*)/i;

/** Returns the name that a link to the automation runner holds, or undefined for other text. */
export function findAutomationName(text: string): string | undefined {
  const encodedName = RUN_SHORTCUT_URL.exec(removeInvisibleMarks(text))?.[1];
  return encodedName
    ? sanitizeText(decodeUrlComponent(encodedName))
    : undefined;
}

export const normalizeAutomationName = createTargetNormalizer(text => {
  const name = findAutomationName(text) ?? text;
  if (name === '') {
    return createFailure('Enter the name of the shortcut.');
  }
  return containsLink(name)
    ? createFailure(
        'This is a link. Enter the shortcut’s name, as it appears in Shortcuts.',
      )
    : checkEncodedLength(name);
});

export function buildAutomationUrl(automationName: string): string {
  return `shortcuts://run-shortcut?name=${encodeURIComponent(automationName)}`;
}
