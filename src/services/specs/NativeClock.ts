import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Timestamps are milliseconds since the Unix epoch. */
export interface Spec extends TurboModule {
  /** Returns the device's IANA zone name. */
  getLocalTimeZone(): string;
  getLocalUtcOffsetMinutes(timestamp: number): number;
  /** Returns null when the system does not know `timeZone`. */
  getZoneUtcOffsetMinutes(timeZone: string, timestamp: number): number | null;
  is24HourFormat(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PegboardClock');
