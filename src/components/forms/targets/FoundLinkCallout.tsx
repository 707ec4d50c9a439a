import type { ReactElement } from 'react';
import { findPastedLink } from '../../../domain/items/targets/webUrl';
import { Callout } from '../../ui/Callout';

interface FoundLinkCalloutProps {
  input: string;
  onInputChange(input: string): void;
}

/** Shows the link that will be stored when `input` holds more than that link. */
export function FoundLinkCallout({
  input,
  onInputChange,
}: FoundLinkCalloutProps): ReactElement | null {
  const link = findPastedLink(input);
  if (link === null) {
    return null;
  }
  const { url, extendedUrl } = link;
  return (
    <Callout
      tone="info"
      message={`Opens ${url}`}
      actions={
        extendedUrl === null
          ? []
          : [
              {
                label: 'Keep the words after it',
                onPress: () => onInputChange(extendedUrl),
              },
            ]
      }
    />
  );
}
