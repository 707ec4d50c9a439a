import type { WidgetSize } from '../../src/types/geometry';
import type { Appearance, PlatformName } from '../../src/types/services';

export const DEVICE_MODELS = {
  iphone: {
    label: 'iPhone',
    platform: 'ios',
    isTablet: false,
    width: 390,
    height: 844,
    insets: [47, 34],
  },
  smallIphone: {
    label: 'iPhone, 320 pt',
    platform: 'ios',
    isTablet: false,
    width: 320,
    height: 568,
    insets: [20, 0],
  },
  ipadPortrait: {
    label: 'iPad, portrait',
    platform: 'ios',
    isTablet: true,
    width: 820,
    height: 1180,
    insets: [24, 20],
  },
  ipadLandscape: {
    label: 'iPad, landscape',
    platform: 'ios',
    isTablet: true,
    width: 1180,
    height: 820,
    insets: [24, 20],
  },
  android: {
    label: 'Android phone',
    platform: 'android',
    isTablet: false,
    width: 412,
    height: 860,
    insets: [36, 24],
  },
} satisfies Record<
  string,
  {
    label: string;
    platform: PlatformName;
    isTablet: boolean;
    width: number;
    height: number;
    insets: [number, number];
  }
>;

export interface PlacedWidget {
  size: WidgetSize;
  layoutId: string;
}

/** Everything outside the app: its settings, its storage, the Home Screen, the cloud and the store. */
export interface DeviceState {
  model: keyof typeof DEVICE_MODELS;
  appearance: Appearance;
  fontScale: number;
  showsKeyboard: boolean;
  is24HourFormat: boolean;
  timeZone: string;
  /** Null follows the real clock. */
  fixedTimestamp: number | null;
  isAirplaneMode: boolean;
  /** The date picker throws while it renders, which the error boundary catches. */
  isDatePickerFailing: boolean;

  storageEntries: Record<string, string>;
  storageMode:
    | 'working'
    | 'slowReads'
    | 'failingReads'
    | 'slowWrites'
    | 'failingWrites'
    | 'slowSnapshot'
    | 'failingSnapshot';
  widgetSnapshotJson: string | null;
  widgets: PlacedWidget[];
  /** Android: `listWidgets` rejects. */
  isWidgetListFailing: boolean;

  /** Every catalog app is installed, except these. */
  missingTargets: string[];
  /** Installed apps that the catalog does not list. */
  extraTargets: string[];
  openedUrls: string[];

  cloudFile: string | null;
  cloudMode:
    | 'working'
    | 'slow'
    | 'driveUnavailable'
    | 'accessLost'
    | 'tooLarge'
    | 'full'
    | 'readBackMismatch'
    /** A write stores the start of the file and never ends, as when the process is killed. */
    | 'interruptedWrite';
  /** Android: the picked backup document. */
  documentName: string | null;

  billingMode:
    | 'succeeds'
    | 'cancels'
    | 'pending'
    | 'fails'
    | 'slow'
    | 'slowPurchase'
    | 'unreachable';
  /** `ownedElsewhere` is found only by Restore purchase, as after a change of account. */
  purchaseStatus:
    | 'notOwned'
    | 'pending'
    | 'purchased'
    | 'ownedElsewhere'
    | 'revoked';
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  model: 'iphone',
  appearance: 'dark',
  fontScale: 1,
  showsKeyboard: false,
  is24HourFormat: true,
  timeZone: 'Europe/Berlin',
  fixedTimestamp: null,
  isAirplaneMode: false,
  isDatePickerFailing: false,
  storageEntries: {},
  storageMode: 'working',
  widgetSnapshotJson: null,
  widgets: [],
  isWidgetListFailing: false,
  missingTargets: [],
  extraTargets: ['cafebarapp://', 'android-app://org.example.cafebar'],
  openedUrls: [],
  cloudFile: null,
  cloudMode: 'working',
  documentName: null,
  billingMode: 'succeeds',
  purchaseStatus: 'notOwned',
};
