import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SIDE_PANEL_WIDTH } from '../../hooks/ui/useSidePanel';
import { useViewport, ViewportContext } from '../../hooks/ui/useViewport';

interface PanelViewportProps {
  children: ReactNode;
}

/** Makes `children` lay themselves out for the side panel's width, not the window's. */
export function PanelViewport({ children }: PanelViewportProps): ReactElement {
  const { height } = useViewport();
  const size = useMemo(() => ({ width: SIDE_PANEL_WIDTH, height }), [height]);
  return <ViewportContext value={size}>{children}</ViewportContext>;
}
