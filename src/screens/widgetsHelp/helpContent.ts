import type { SymbolName } from '../../domain/icons/symbols';
import type { PlatformName } from '../../types/services';

interface HelpContent {
  steps: { openMenu: string; pickWidget: string; chooseLayout: string };
  /** The Home Screen's menu, whose first entry leads to the widgets. */
  menuEntries: { icon: SymbolName; label: string }[];
  questions: { icon: SymbolName; title: string; answer: string }[];
}

const CHOOSE_LAYOUT_TITLE = 'A widget says “Choose a layout”';

export const HELP_BY_PLATFORM: Record<PlatformName, HelpContent> = {
  ios: {
    steps: {
      openMenu:
        'Touch and hold an empty spot on your Home Screen. Tap Edit, then Add Widget.',
      pickWidget:
        'Search for Pegboard, swipe to the size you want and tap Add Widget.',
      chooseLayout:
        'Touch and hold the widget, tap Edit Widget and choose a layout. Each widget can show a different one.',
    },
    menuEntries: [
      { icon: 'view-grid-plus-outline', label: 'Add Widget' },
      { icon: 'brush-variant', label: 'Customize' },
      { icon: 'book-multiple-outline', label: 'Edit Pages' },
    ],
    questions: [
      {
        icon: 'flash-outline',
        title: 'Why does Pegboard appear briefly?',
        answer:
          'iOS sends every widget tap to the widget’s own app, and Pegboard passes it straight on. The first time, iOS may ask you to allow opening the other app.',
      },
      {
        icon: 'alert-circle-outline',
        title: 'An app doesn’t open',
        answer:
          'Check that it’s installed. Then tap the item in its layout, tap Test, and choose Guess scheme or Use automation instead.',
      },
      {
        icon: 'view-grid-plus-outline',
        title: CHOOSE_LAYOUT_TITLE,
        answer:
          'Its layout was deleted, or none is chosen yet. Touch and hold the widget, tap Edit Widget and choose one.',
      },
    ],
  },
  android: {
    steps: {
      openMenu:
        'Touch and hold an empty spot on your home screen, then tap Widgets.',
      pickWidget:
        'Find Pegboard and drag its widget onto the screen. Resize it to show more or fewer rows.',
      chooseLayout:
        'Choose a layout from the list. To change it later, come back here and tap the widget under Your widgets.',
    },
    menuEntries: [
      { icon: 'widgets-outline', label: 'Widgets' },
      { icon: 'palette-outline', label: 'Wallpaper & style' },
      { icon: 'cog-outline', label: 'Home settings' },
    ],
    questions: [
      {
        icon: 'alert-circle-outline',
        title: 'An app doesn’t open',
        answer:
          'Check that it’s installed. Then tap the item in its layout, tap Test, and choose Pick an installed app.',
      },
      {
        icon: 'calendar-clock-outline',
        title: 'A date changes late',
        answer:
          'Android saves battery by delaying widget updates, so dates and countdowns can change a while after midnight. Clocks are always on time.',
      },
      {
        icon: 'view-grid-plus-outline',
        title: CHOOSE_LAYOUT_TITLE,
        answer:
          'Its layout was deleted, or none is chosen yet. Tap the widget to choose one.',
      },
    ],
  },
};
