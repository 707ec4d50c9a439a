import { createStateWithWidget, type Scenario } from './scenario';

export const ADD_ITEM_SCENARIOS: Scenario[] = [
  {
    name: 'add-app',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState, isIos) {
      await preview.openLayout('Travel');
      await preview.pressControl('Add item');
      await preview.app.getByRole('checkbox').first().click();
      await captureState('catalog');
      await preview.fillField('Search apps', 'call');
      await captureState('action-found');
      await preview.fillField('Search apps', 'Ford');
      await captureState('similar-names');
      await preview.fillField('Search apps', 'Garmin');
      await captureState('no-result');
      await preview.pressControl('Add it anyway');
      await captureState('not-listed');
      await preview.fillField('App name', 'Café Bar');
      await preview.pressControl('Guess scheme');
      await preview.pressControl('Test cafebar://');
      await preview.pressControl('Test cafebarapp://');
      await captureState('guess');
      if (isIos) {
        await preview.pressControl('Use automation instead');
        await captureState('automation');
        await preview.pressControl('App', 'tab');
        await preview.fillField('Search apps', 'Phone');
        await preview.pressControl(/^Phone, /);
        await captureState('phone');
      }
    },
  },
  {
    name: 'add-large',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
      await preview.pressControl('Large', 'tab');
      await preview.pressControl('Add item');
      await captureState('catalog');
      for (let count = 0; count < 8; count++) {
        await preview.app
          .getByRole('checkbox', { checked: false })
          .first()
          .click();
      }
      await captureState('overflow');
      await preview.pressControl('Live tile', 'tab');
      await preview.pressControl('World clock', 'tab');
      await preview.pressControl(/^London/);
      await captureState('clock');
      await preview.pressControl('Add world clock');
      await preview.pressControl(/^Done/);
      await captureState('editor');
      await preview.pressControl('Style');
      await captureState('style');
    },
  },
  {
    name: 'add-action',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      missingTargets: ['mailto:'],
    }),
    async runSteps(preview, captureState) {
      await preview.openLayout('Travel');
      await preview.pressControl('Add item');
      await preview.pressControl('Call');
      await preview.fillField('Title (optional)', 'Hotel');
      await preview.fillField('Phone number', '+44 (0)20 7946 0018');
      await captureState('call');
      await preview.pressControl('Add call');
      await captureState('added');
      await preview.pressControl('Message');
      await preview.fillField('Phone number', '555 0100 / 555 0101');
      await preview.pressControl('Add message');
      await preview.getControl('textbox', 'Phone number').focus();
      await captureState('message-invalid');
      await preview.pressControl('Email', 'radio');
      await preview.fillField('Email address', 'help@example.org');
      await preview.pressControl('Test');
      await captureState('email-failed');
      await preview.pressControl('Directions', 'radio');
      await preview.fillField('Destination', '1 Main St');
      await captureState('directions');
    },
  },
  {
    name: 'add-website',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState, isIos) {
      await preview.openLayout('Travel');
      await preview.openAddTab('Website');
      await captureState('empty');
      await preview.fillField('Web address', 'open.spotify.com/album/1');
      await captureState('brand');
      await preview.fillField(
        'Web address',
        'https://example.org/Shared Documents/a.pdf',
      );
      await captureState('following-words');
      await preview.fillField('Web address', 'wikipedia');
      await preview.pressControl('Add website');
      await preview.getControl('textbox', 'Web address').focus();
      await captureState('invalid');
      await preview.fillField('Web address', 'a'.repeat(5000));
      await captureState('too-long');
      await preview.fillField('Web address', 'obsidian://open?vault=Notes');
      await captureState('app-link');
      await preview.pressControl('Use as an app');
      await captureState('app-link-form');
      if (isIos) {
        await preview.pressControl('Automation', 'tab');
        await preview.fillField(
          'Shortcut name',
          'shortcuts://run-shortcut?name=Log%20water',
        );
        await captureState('automation');
      }
    },
  },
  {
    name: 'add-other',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
      await preview.openAddTab('Live tile');
      await preview.pressControl('Add date tile');
      await captureState('date');
      await preview.pressControl('World clock', 'tab');
      await preview.fillField('Search cities', 'san');
      await captureState('cities');
      await preview.pressControl('Countdown', 'tab');
      await preview.fillField('Title', 'Ski trip');
      await captureState('countdown');
      await preview.pressControl('Reuse', 'tab');
      await captureState('reuse');
      await preview.pressControl(/^Done/);
      await captureState('discard');
    },
  },
];
