import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { SwitchRow } from '../../components/ui/rows/SwitchRow';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import type { EditorToolbarProps } from './EditorToolbar';
import { useEditorTools } from './useEditorTools';

interface EditorPanelProps extends EditorToolbarProps {
  gridControls: ReactNode;
}

/** A tablet's side panel, with the same tools as a phone's toolbar. */
export function EditorPanel({
  layoutId,
  showLabels,
  canUndo,
  gridControls,
  onOpenSheet,
}: EditorPanelProps): ReactElement {
  const tools = useEditorTools(layoutId);
  return (
    <>
      {gridControls}
      <ScrollColumn>
        <Button
          label="Add item"
          icon="plus"
          onPress={() => onOpenSheet('addItem')}
        />
        <RowGroup>
          <Row
            icon="palette-outline"
            title="Style"
            hasChevron
            onPress={() => onOpenSheet('style')}
          />
          <Row
            icon="auto-fix"
            title="Uniform Icon Style"
            onPress={tools.applyUniformStyle}
          />
          <SwitchRow
            icon="format-text"
            title="Labels"
            isOn={showLabels}
            onChange={tools.setLabelsShown}
          />
        </RowGroup>
        <Button
          label="Undo last edit"
          icon="undo"
          variant="neutral"
          isDisabled={!canUndo}
          isRepeatable
          onPress={tools.undoEdit}
        />
      </ScrollColumn>
    </>
  );
}
