import { DAY_MS } from '../../../src/constants/time';
import type { LayoutRecord } from '../../../src/domain/layouts/layout';
import { DEVICE_MODELS } from '../../fakes/deviceState';
import { declinePurchase, emitTransaction } from '../../fakes/fakeBilling';
import { getDeviceTimestamp } from '../../fakes/fakeClock';
import type { FakeDevice } from '../../fakes/fakeDevice';
import { transferToNewPhone } from '../../fakes/systemTransfer';
import {
  createBackupJson,
  createFullRecords,
  createLayoutEntries,
  createSampleRecords,
  createTrialEntry,
} from '../../sampleData';
import type { AppProcess } from '../useAppProcess';
import { ClockControls } from './ClockControls';
import { ActionButtons, CheckboxField, ListField, SelectField } from './fields';

const MODELS = Object.fromEntries(
  Object.entries(DEVICE_MODELS).map(([model, { label }]) => [model, label]),
);
const STORAGE_MODES = {
  working: 'Working',
  slowReads: 'Reads hang',
  failingReads: 'Reads fail',
  slowWrites: 'Writes hang',
  failingWrites: 'Writes fail',
  slowSnapshot: 'Widget snapshot hangs',
  failingSnapshot: 'Widget snapshot fails',
};
const CLOUD_MODES = {
  working: 'Working',
  slow: 'Never answers',
  driveUnavailable: 'iCloud Drive is off',
  accessLost: 'Access to the file lost',
  tooLarge: 'File too large',
  full: 'Full',
  readBackMismatch: 'Read-back differs',
  interruptedWrite: 'Write stops halfway',
};
const BILLING_MODES = {
  succeeds: 'Purchase succeeds',
  cancels: 'User cancels',
  pending: 'Purchase is pending',
  fails: 'Purchase fails',
  slowPurchase: 'Purchase never answers',
  slow: 'Never answers',
  unreachable: 'Unreachable',
};

interface ControlsProps {
  device: FakeDevice;
  appProcess: AppProcess;
}

export function Controls({ device, appProcess }: ControlsProps) {
  const getTimestamp = (): number => getDeviceTimestamp(device);
  const createSample = (): LayoutRecord[] =>
    createSampleRecords(
      getTimestamp(),
      DEVICE_MODELS[device.getState().model].platform,
    );
  const createBackup = (): string =>
    createBackupJson(createSample(), getTimestamp() - DAY_MS);

  function restartWithEntries(storageEntries: Record<string, string>): void {
    device.setState({ storageEntries });
    appProcess.startApp();
  }

  function addEntries(entries: Record<string, string>): void {
    restartWithEntries({ ...device.getState().storageEntries, ...entries });
  }

  function loadRecords(records: LayoutRecord[]): void {
    const otherEntries = Object.entries(
      device.getState().storageEntries,
    ).filter(([key]) => !key.startsWith('layout') && key !== 'replaceUndo');
    restartWithEntries({
      ...Object.fromEntries(otherEntries),
      ...createLayoutEntries(records),
    });
  }

  function reinstallApp(): void {
    device.setState({
      widgets: [],
      widgetSnapshotJson: null,
      openedUrls: [],
      documentName: null,
    });
    restartWithEntries({});
  }

  function moveToNewPhone(): void {
    device.setState(transferToNewPhone);
    appProcess.startApp();
  }

  function setTrialAge(dayCount: number): void {
    device.setState({ purchaseStatus: 'notOwned' });
    addEntries(createTrialEntry(getTimestamp(), dayCount));
  }

  return (
    <aside aria-label="Controls" className="controls">
      <fieldset>
        <legend>App and data</legend>
        <ActionButtons
          actions={{
            'Load sample data': () => loadRecords(createSample()),
            'Load 100 layouts': () =>
              loadRecords(createFullRecords(getTimestamp())),
            'Restart app': appProcess.startApp,
            'Close app': appProcess.closeApp,
            'Return to foreground': device.events.foreground.emit,
            Reinstall: reinstallApp,
            'Move to a new phone': moveToNewPhone,
            'Lose the database': () => restartWithEntries({}),
            'Add an unreadable record': () =>
              addEntries({ 'layout:unreadable': '{"version":99}' }),
          }}
        />
        <SelectField
          device={device}
          label="Storage"
          name="storageMode"
          options={STORAGE_MODES}
        />
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <SelectField
          device={device}
          label="Model"
          name="model"
          options={MODELS}
          onChanged={appProcess.startApp}
        />
        <SelectField
          device={device}
          label="Appearance"
          name="appearance"
          options={{ dark: 'Dark', light: 'Light' }}
        />
        <SelectField
          device={device}
          label="Text size"
          name="fontScale"
          options={{ 1: '100%', 2: '200%' }}
        />
        <ListField
          device={device}
          label="Not installed"
          name="missingTargets"
        />
        <ListField device={device} label="Also installed" name="extraTargets" />
        <CheckboxField
          device={device}
          label="On-screen keyboard"
          name="showsKeyboard"
        />
        <CheckboxField
          device={device}
          label="Airplane mode"
          name="isAirplaneMode"
        />
        <CheckboxField
          device={device}
          label="Date picker crashes"
          name="isDatePickerFailing"
        />
        <CheckboxField
          device={device}
          label="Widget list fails"
          name="isWidgetListFailing"
        />
      </fieldset>
      <ClockControls device={device} />
      <fieldset>
        <legend>Trial and store</legend>
        <SelectField
          device={device}
          label="Store"
          name="billingMode"
          options={BILLING_MODES}
        />
        <ActionButtons
          actions={{
            'Trial day 1': () => setTrialAge(0),
            'Trial day 30': () => setTrialAge(29),
            'Trial 31 days old': () => setTrialAge(31),
            'Approve purchase': () => emitTransaction(device, 'purchased'),
            'Decline purchase': () => declinePurchase(device),
            Refund: () => emitTransaction(device, 'revoked'),
            'Bought elsewhere': () =>
              device.setState({ purchaseStatus: 'ownedElsewhere' }),
          }}
        />
      </fieldset>
      <fieldset>
        <legend>Cloud</legend>
        <SelectField
          device={device}
          label="Cloud drive"
          name="cloudMode"
          options={CLOUD_MODES}
        />
        <ActionButtons
          actions={{
            'Backup from another device': () =>
              device.setState({ cloudFile: createBackup() }),
            'Truncated backup': () =>
              device.setState({ cloudFile: createBackup().slice(0, 500) }),
            'Empty backup': () =>
              device.setState({
                cloudFile: createBackupJson([], getTimestamp() - DAY_MS),
              }),
            'No backup': () => device.setState({ cloudFile: null }),
          }}
        />
      </fieldset>
    </aside>
  );
}
