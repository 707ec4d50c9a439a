import type { PlatformName } from '../../../types/services';
import { createFailure } from '../../../utils/result';
import { removeInvisibleMarks } from '../../../utils/text';
import { containsLink, createTargetNormalizer } from './targetInput';
import { checkEncodedLength } from './urlEncoding';

const URL_PREFIX_BY_PLATFORM: Record<PlatformName, string> = {
  ios: 'https://maps.apple.com/?daddr=',
  android: 'geo:0,0?q=',
};

export const normalizeDestination = createTargetNormalizer(text => {
  if (text === '') {
    return createFailure('Enter an address or the name of a place.');
  }
  return containsLink(text)
    ? createFailure('This is a link. Enter an address or the name of a place.')
    : checkEncodedLength(removeInvisibleMarks(text));
});

export function buildDirectionsUrl(
  destination: string,
  platform: PlatformName,
): string {
  return URL_PREFIX_BY_PLATFORM[platform] + encodeURIComponent(destination);
}
