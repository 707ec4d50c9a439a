import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppearance } from '../../hooks/useTheme';
import { Row } from '../ui/Row';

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
