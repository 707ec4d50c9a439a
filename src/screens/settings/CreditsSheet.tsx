import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScrollColumn } from '../../components/ScrollColumn';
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
