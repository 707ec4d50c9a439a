import type { ReactElement } from 'react';
import { useAppearance } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';
import { Row } from '../ui/rows/Row';

interface DateRowProps {
  isoDate: string;
  onChange(isoDate: string): void;
}

export function DateRow({ isoDate, onChange }: DateRowProps): ReactElement {
  const { DatePicker } = useServices();
  const appearance = useAppearance();
  return (
    <Row
      title="Date"
      trailing={
        <DatePicker
          isoDate={isoDate}
          onChange={onChange}
          accessibilityLabel="Date"
          appearance={appearance}
        />
      }
    />
  );
}
