import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { CREDITS } from '../../constants/credits';

interface CreditsSheetProps {
  onClose(): void;
}

export function CreditsSheet({ onClose }: CreditsSheetProps): ReactElement {
  return (
    <BottomSheet title="Credits" onClose={onClose}>
      <ScrollColumn>
        <RowGroup>
          {CREDITS.map(credit => (
            <Row
              key={credit.title}
              title={credit.title}
              subtitle={credit.text}
            />
          ))}
        </RowGroup>
      </ScrollColumn>
    </BottomSheet>
  );
}
