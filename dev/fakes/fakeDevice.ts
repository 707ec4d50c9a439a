import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BillingResult } from '../../src/types/services';
import { INITIAL_DEVICE_STATE, type DeviceState } from './deviceState';

function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload: Payload) =>
      [...listeners].forEach(listener => listener(payload)),
    subscribe(listener: (payload: Payload) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function createEvents() {
  return {
    foreground: createEmitter(),
    background: createEmitter(),
    minuteTick: createEmitter(),
    url: createEmitter<string>(),
    transaction: createEmitter<BillingResult>(),
  };
}

/** Outlives the app, so a restart is a new set of services on the same device. */
export interface FakeDevice extends StoreApi<DeviceState> {
  events: ReturnType<typeof createEvents>;
  loggedErrors: { operation: string; cause: unknown }[];
}

export function createFakeDevice(state: Partial<DeviceState> = {}): FakeDevice {
  return {
    ...createStore<DeviceState>(() => ({ ...INITIAL_DEVICE_STATE, ...state })),
    events: createEvents(),
    loggedErrors: [],
  };
}

/** Stands for a request that gets no answer. */
export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Gives the devices one cloud drive. */
export function shareCloudFile(devices: readonly FakeDevice[]): void {
  devices.forEach(source =>
    source.subscribe(({ cloudFile }, previousState) => {
      if (cloudFile !== previousState.cloudFile) {
        devices.forEach(device => device.setState({ cloudFile }));
      }
    }),
  );
}
