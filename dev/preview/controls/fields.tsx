import { useStore } from 'zustand';
import type { DeviceState } from '../../fakes/deviceState';
import type { FakeDevice } from '../../fakes/fakeDevice';

type KeyOfType<Value> = {
  [Key in keyof DeviceState]: DeviceState[Key] extends Value ? Key : never;
}[keyof DeviceState];

interface FieldProps<Value> {
  device: FakeDevice;
  label: string;
  name: KeyOfType<Value>;
  onChanged?(): void;
}

export function SelectField({
  device,
  label,
  name,
  options,
  onChanged,
}: FieldProps<string | number> & { options: Record<string, string> }) {
  const value = useStore(device, state => state[name]);
  function changeValue(text: string): void {
    device.setState({
      [name]: typeof value === 'number' ? Number(text) : text,
    });
    onChanged?.();
  }
  return (
    <label>
      {label}
      <select
        className="control"
        aria-label={label}
        value={value}
        onChange={event => changeValue(event.target.value)}
      >
        {Object.entries(options).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({
  device,
  label,
  name,
  onChanged,
}: FieldProps<boolean>) {
  const isChecked = useStore(device, state => state[name]);
  function toggleValue(): void {
    device.setState({ [name]: !isChecked });
    onChanged?.();
  }
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={toggleValue} />
    </label>
  );
}

/** A list typed with spaces or commas between its entries. */
export function ListField({ device, label, name }: FieldProps<string[]>) {
  return (
    <label>
      {label}
      <input
        className="control"
        placeholder="spotify:// slack://"
        defaultValue={device.getState()[name].join(' ')}
        onChange={event =>
          device.setState({
            [name]: event.target.value.split(/[\s,]+/).filter(Boolean),
          })
        }
      />
    </label>
  );
}

export function ActionButtons({
  actions,
}: {
  actions: Record<string, () => void>;
}) {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} className="control" onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}
