import { getOpenFailureAdvice } from './openFailure';

test.each([
  ['ios', "Couldn't open this app — try Guess scheme or an automation"],
  [
    'android',
    "Couldn't open this app — try Guess scheme or pick an installed app",
  ],
])(
  'the advice for an app on %s names the routes that exist there',
  (platform, message) => {
    expect(getOpenFailureAdvice('app', platform)).toEqual({
      message,
      offersAppRepair: true,
    });
  },
);

test.each(['web', 'automation', 'call', 'message', 'email', 'directions'])(
  'the advice for the kind %s offers no scheme, which would change the target',
  kind => {
    expect(getOpenFailureAdvice(kind, 'ios').offersAppRepair).toBe(false);
  },
);

test('an automation that was restored on Android can become an app', () => {
  expect(getOpenFailureAdvice('automation', 'android').offersAppRepair).toBe(
    true,
  );
});
