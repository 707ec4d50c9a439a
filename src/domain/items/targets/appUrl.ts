import { FORBIDDEN_SCHEMES } from '../../../constants/limits';
import { createFailure } from '../../../utils/result';
import { removeInvisibleMarks } from '../../../utils/text';
import { toSearchText } from '../../search/searchText';
import { trimPunctuation } from './punctuation';
import { createTargetNormalizer } from './targetInput';
import { encodeUrl } from './urlEncoding';

/** A scheme alone may lack all or part of its "://". */
const SCHEME_AND_PATH = /^([a-z][a-z0-9+.-]*)(?::\/\/(.*)|:\/?)?$/i;
/** Punctuation at its end, as in "notes://add?text=Hi!", belongs to the link. */
const DEEP_LINK = /^[a-z][^:]*:\/\/.*\w/i;

export const normalizeAppUrl = createTargetNormalizer(text => {
  const url = removeInvisibleMarks(text);
  const [, typedScheme, path = ''] =
    SCHEME_AND_PATH.exec(DEEP_LINK.test(url) ? url : trimPunctuation(url)) ??
    [];
  if (typedScheme === undefined) {
    return createFailure(
      'A scheme starts with a letter and ends with ://, such as spotify://',
    );
  }
  const scheme = typedScheme.toLowerCase();
  return FORBIDDEN_SCHEMES.includes(scheme)
    ? createFailure(`${scheme}:// links can’t be used to open an app.`)
    : encodeUrl(`${scheme}://${path}`);
});

export function getScheme(url: string): string {
  return url.slice(0, url.indexOf(':'));
}

/** `activityName` tells apart the launcher activities of a package that has several. */
export function buildAndroidAppUrl(
  packageName: string,
  activityName?: string,
): string {
  return `android-app://${packageName}${
    activityName ? `/${activityName}` : ''
  }`;
}

/** Returns the URL of the package for an Android activity's URL, and any other `url` unchanged. */
export function removeActivityName(url: string): string {
  return url.replace(/^(android-app:\/\/[^/]+)\/.*/, '$1');
}

export function isAndroidAppUrl(url: string): boolean {
  return url.startsWith(buildAndroidAppUrl(''));
}

/** Returns the valid candidates among "<name>://" and "<name>app://". */
export function guessSchemes(appName: string): string[] {
  const stem = toSearchText(appName).replace(/[^a-z0-9+.-]/g, '');
  if (stem === '') {
    return [];
  }
  return [`${stem}://`, `${stem}app://`].filter(
    candidate => normalizeAppUrl(candidate).ok,
  );
}
