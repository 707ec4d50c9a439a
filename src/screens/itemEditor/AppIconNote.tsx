import type { ReactElement } from 'react';
import { Callout } from '../../components/ui/Callout';
import { useAppIconUri } from '../../hooks/useAppIconUri';

interface AppIconNoteProps {
  target: string;
}

/** Explains why the symbol and colors are not drawn. They are when the app is missing. */
export function AppIconNote({ target }: AppIconNoteProps): ReactElement | null {
  return useAppIconUri(target) === null ? null : (
    <Callout
      tone="info"
      message="The app’s own icon is in use. A preset, symbol or color replaces it. Reset icon brings it back."
    />
  );
}
