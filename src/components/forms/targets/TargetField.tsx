import { useMemo, type ReactElement } from 'react';
import type { LaunchKind, LaunchTarget } from '../../../domain/items/item';
import { findMisplacedLink } from '../../../domain/items/targets/misplacedLink';
import { useServices } from '../../../hooks/useServices';
import { Callout } from '../../ui/Callout';
import {
  TextField,
  URL_INPUT_PROPS,
  VERBATIM_INPUT_PROPS,
  type TextFieldProps,
} from '../../ui/TextField';
import { FoundLinkCallout } from './FoundLinkCallout';

/** The phone pad has +, * and #, and the dialer's pause and wait. */
const PHONE_FIELD: TextFieldProps = {
  label: 'Phone number',
  placeholder: '+1 555 010 0123',
  keyboardType: 'phone-pad',
};

const TARGET_FIELD_BY_KIND: Record<LaunchKind, TextFieldProps> = {
  app: { ...URL_INPUT_PROPS, label: 'Opens', placeholder: 'appname://' },
  web: { ...URL_INPUT_PROPS, label: 'Web address', placeholder: 'example.org' },
  automation: {
    label: 'Shortcut name',
    placeholder: 'Exactly as it appears in Shortcuts',
    autoCorrect: false,
  },
  call: PHONE_FIELD,
  message: PHONE_FIELD,
  email: {
    ...VERBATIM_INPUT_PROPS,
    label: 'Email address',
    placeholder: 'name@example.org',
    keyboardType: 'email-address',
  },
  directions: {
    label: 'Destination',
    placeholder: 'An address or the name of a place',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
};

const LINK_OFFER_BY_KIND: Record<
  LaunchKind,
  { message: string; label: string }
> = {
  app: { message: 'This link opens an app.', label: 'Use as an app' },
  web: { message: 'This link opens a website.', label: 'Use as a website' },
  automation: {
    message: 'This link runs a shortcut.',
    label: 'Use as an automation',
  },
  call: { message: 'This link starts a call.', label: 'Use as a call' },
  message: {
    message: 'This link starts a message.',
    label: 'Use as a message',
  },
  email: { message: 'This is an email address.', label: 'Use as an email' },
  directions: {
    message: 'This link starts directions.',
    label: 'Use as directions',
  },
};

interface TargetFieldProps extends Partial<TextFieldProps> {
  kind: LaunchKind;
  /** The target as typed. */
  value: string;
  onChangeText(value: string): void;
  /** When given, a pasted link of another kind is offered as that kind. */
  onKindChange?(link: LaunchTarget): void;
}

/** The field for a kind's target, followed by what the app makes of a pasted link. */
export function TargetField({
  kind,
  onKindChange,
  ...fieldProps
}: TargetFieldProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  const { value, onChangeText } = fieldProps;
  const misplacedLink = useMemo(
    () => findMisplacedLink(kind, value, platform),
    [kind, platform, value],
  );
  const offer = misplacedLink && LINK_OFFER_BY_KIND[misplacedLink.kind];
  return (
    <>
      <TextField {...TARGET_FIELD_BY_KIND[kind]} {...fieldProps} />
      {offer && onKindChange && (
        <Callout
          tone="info"
          message={offer.message}
          actions={[
            { label: offer.label, onPress: () => onKindChange(misplacedLink) },
          ]}
        />
      )}
      {kind === 'web' && (
        <FoundLinkCallout input={value} onInputChange={onChangeText} />
      )}
    </>
  );
}
