import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Point, WidgetSize } from './geometry';

export type Unsubscribe = () => void;
export type PlatformName = 'ios' | 'android';
export type Appearance = 'light' | 'dark';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface PlacedWidget {
  widgetId: number;
  /** Empty for an unconfigured widget. */
  layoutId: string;
  size: WidgetSize;
}

interface WidgetConfigurator {
  /** Returns the placed widgets, oldest first. */
  listWidgets(): Promise<PlacedWidget[]>;
  /** Rejects when the widget has been removed. */
  setWidgetLayout(widgetId: number, layoutId: string): Promise<void>;
}

export interface WidgetHost {
  /** Replaces the snapshot with the ASCII-only `snapshotJson` and reloads the widgets. A rejection keeps the previous one. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** Resolves whether a snapshot exists and has a layout. */
  hasPublishedLayouts(): Promise<boolean>;
  /** Returns one layout ID per placed widget; an unconfigured widget has an empty string. */
  getWidgetLayoutIds(): Promise<string[]>;
  /** Asks the launcher to place a widget. Null where the launcher does not support pinning. */
  pinWidget: ((layoutId: string) => Promise<void>) | null;
  /** Null on iOS, where only the system configures a widget. */
  configurator: WidgetConfigurator | null;
}

export interface InstalledApp {
  name: string;
  /** A URL scheme on iOS, `android-app://<package>[/<activity>]` on Android. */
  target: string;
}

export interface TargetOpener {
  /** Rejects when no app accepts `url`. */
  openUrl(url: string): Promise<void>;
  /** Android lists every launchable app; iOS only those among the declared query schemes. */
  listInstalledApps(): Promise<InstalledApp[]>;
  /** Resolves the image of the installed Android app that `target` opens, or null. */
  getAppIconUri(target: string): Promise<string | null>;
}

export interface Clock {
  getTimestamp(): number;
  /** Returns the device's IANA zone name. */
  getLocalTimeZone(): string;
  getLocalUtcOffsetMinutes(timestamp: number): number;
  /** Returns null when the system does not know `timeZone`. */
  getZoneUtcOffsetMinutes(timeZone: string, timestamp: number): number | null;
  /** Calls `listener` at the start of each minute. */
  subscribeToMinuteTick(listener: () => void): Unsubscribe;
}

export interface DeviceInfo {
  platform: PlatformName;
  isTablet: boolean;
  is24HourFormat(): boolean;
  getAppearance(): Appearance;
  subscribeToAppearance(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Returns the pegboard:// link that started the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrl(listener: (url: string) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
  subscribeToBackground(listener: () => void): Unsubscribe;
}

/** The `code` property of an error with which `BackupStore` rejects. */
export type BackupErrorCode =
  | 'offline'
  | 'timeout'
  /** iCloud Drive is off or signed out. */
  | 'drive_unavailable'
  /** Android: the user has not picked a document. */
  | 'document_not_chosen'
  /** Android: the document was deleted or its permission was revoked. */
  | 'access_lost'
  /** The file exceeds MAX_BACKUP_BYTE_COUNT. */
  | 'too_large'
  /** The device's disk or the cloud drive's quota is full. */
  | 'storage_full'
  /** The file that was read back differs from the one that was written. */
  | 'verification_failed'
  | 'io_failure';

/** The system file picker for the backup document. Both pickers resolve false on cancellation. */
interface BackupDocumentPicker {
  createDocument(): Promise<boolean>;
  openDocument(): Promise<boolean>;
  /** Returns the picked document's display name, or null when none is picked. */
  getDocumentName(): Promise<string | null>;
}

export interface BackupStore {
  write(snapshotJson: string): Promise<void>;
  read(): Promise<string>;
  /** A document that was just created, and is still empty, does not exist. */
  exists(): Promise<boolean>;
  /** Null on iOS, where the file has a fixed location in iCloud Drive. */
  documentPicker: BackupDocumentPicker | null;
}

export interface BillingResult {
  /** `revoked` is an explicit refund; `notOwned` only means that the store lists no purchase. */
  status: 'purchased' | 'pending' | 'cancelled' | 'notOwned' | 'revoked';
  purchased: boolean;
  transactionId: string | null;
}

/** Every method rejects when the store is unreachable or reports an error. */
export interface Billing {
  /** Returns the localized price, for example "$4.99". */
  getPrice(): Promise<string>;
  purchase(): Promise<BillingResult>;
  /** May prompt for sign-in, so only the Restore purchase button calls it. */
  restore(): Promise<BillingResult>;
  /** Reads the entitlement without any prompt. */
  checkEntitlement(): Promise<BillingResult>;
  /** Reports transactions that complete later, such as an approved pending purchase. */
  subscribeToTransactions(
    listener: (result: BillingResult) => void,
  ): Unsubscribe;
}

export interface Haptics {
  playImpact(): void;
  playSelection(): void;
  playSuccess(): void;
}

/** Writes to the device's own log. Nothing leaves the device. */
export interface Logger {
  logError(operation: string, cause: unknown): void;
}

export interface LinearGradientProps {
  colors: string[];
  /** Fractions of the view's size, with the origin at the top left. */
  start: Point;
  end: Point;
  style?: StyleProp<ViewStyle>;
}

/** A compact control that shows a calendar date and opens the system's date picker. */
export interface DatePickerProps {
  /** A date in the form YYYY-MM-DD. */
  isoDate: string;
  onChange(isoDate: string): void;
  accessibilityLabel: string;
  appearance: Appearance;
}

export interface Services {
  storage: KeyValueStorage;
  widgetHost: WidgetHost;
  targetOpener: TargetOpener;
  clock: Clock;
  deviceInfo: DeviceInfo;
  appLifecycle: AppLifecycle;
  backupStore: BackupStore;
  billing: Billing;
  haptics: Haptics;
  logger: Logger;
  LinearGradient: ComponentType<LinearGradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
