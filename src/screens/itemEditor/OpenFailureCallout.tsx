import type { ReactElement } from 'react';
import { Callout } from '../../components/ui/Callout';
import type { LaunchKind } from '../../domain/items/item';
import { getOpenFailureAdvice } from '../../domain/items/targets/openFailure';
import { useAlternativeLabel } from '../../hooks/useAlternativeLabel';
import { useServices } from '../../hooks/useServices';
import type { RepairRoute } from './RepairSheet';

interface OpenFailureCalloutProps {
  kind: LaunchKind;
  onRepair(route: RepairRoute): void;
}

export function OpenFailureCallout({
  kind,
  onRepair,
}: OpenFailureCalloutProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  const alternativeLabel = useAlternativeLabel();
  const { message, offersAppRepair } = getOpenFailureAdvice(kind, platform);
  const repairActions = [
    { label: 'Guess scheme', onPress: () => onRepair('scheme') },
    { label: alternativeLabel, onPress: () => onRepair('alternative') },
  ];
  return (
    <Callout
      tone="error"
      message={message}
      actions={offersAppRepair ? repairActions : []}
    />
  );
}
