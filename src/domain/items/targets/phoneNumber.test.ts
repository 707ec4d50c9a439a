import fc from 'fast-check';
import { normalizeCallNumber, normalizeMessageNumber } from './phoneNumber';

test.each([
  ['\u202D+1 (555) 010\u20110123\u202C', '+15550100123'],
  ['+1\u00A0555\u200B010\u20130123\n', '+15550100123'],
  ['tel:+1-555-010-0123', '+15550100123'],
  ['Tel: 555 0100', '5550100'],
  ['tel:*101%23', '*101#'],
  ['sms:5550100&body=Hello', '5550100'],
  ['(+44) 20 7946 0018', '+442079460018'],
  ['0044 (0) 20 7946 0018', '00442079460018'],
  ['(0)20 7946 0018', '02079460018'],
  ['+39 (0)6 555 0100', '+39065550100'],
  ['030/23125 000', '03023125000'],
  ['+49 (0)30 / 23125 000', '+493023125000'],
  ['＋１（５５５）０１０－０１２３', '+15550100123'],
  ['٥٥٥ ٠١٠٠', '5550100'],
  ['۵۵۵ ۰۱۰۰', '5550100'],
  ['५५५ ०१००', '5550100'],
  ['๕๕๕ ๐๑๐๐', '5550100'],
  ['၅၅၅ ၀၁၀၀', '5550100'],
  ['𝟝𝟝𝟝 𝟘𝟙𝟘𝟘', '5550100'],
  ['０３ー５５５０ー０１００', '0355500100'],
  ['555·010·0123', '5550100123'],
  ['“555 0100”', '5550100'],
  ['<tel:5550100>', '5550100'],
  ['555 0100,', '5550100'],
  ['+44 (020) 7946 0018', '+442079460018'],
  ['+44 ( 0 ) 20 7946 0018', '+442079460018'],
  ['+39 (06) 555 0100', '+39065550100'],
  ['(030) / 23125 000', '03023125000'],
  ['112', '112'],
  ['*#06#', '*#06#'],
  ['**21*+15550100123#', '**21*+15550100123#'],
  ['555 0100;12', '5550100;12'],
  ['555 0100, 12', '5550100,12'],
  [
    '+15550100123,,1234567890#,,,,*4821#',
    '+15550100123,,1234567890#,,,,*4821#',
  ],
])('%j is the number %s', (input, expected) => {
  expect(normalizeCallNumber(input).value).toBe(expected);
});

test.each([
  ['', 'Enter a phone number'],
  ['+', 'Enter a phone number'],
  ['++15550100123', 'Enter a phone number'],
  [',5550100', 'Enter a phone number'],
  ['555 0100 ext. 12', 'extension'],
  ['555 0100 x12', 'extension'],
  ['555 0100 (12)', 'extension'],
  ['tel:5550100;ext=12', 'extension'],
  ['1-800-EXAMPLE', 'no letters'],
  ['555 O1OO', 'no letters'],
  ['5.55E+09', 'no letters'],
  ['555 0100²', 'no letters'],
  ['44 (0)20 7946 0018', 'country code'],
  ['555 0100 / 555 0101', 'more than one number'],
  ['555-0100/01', 'more than one number'],
  ['110/112', 'more than one number'],
  ['110\n112', 'more than one number'],
  ['555 0100\t12', 'more than one number'],
  ['555 0100, 555 0101', 'more than one number'],
  ['555-0100,555-0101', 'more than one number'],
  ['555 0100\n555 0101', 'more than one number'],
  ['020 7946 0018 020 7946 0019', 'more than one number'],
  ['+1 555 0100 +1 555 0101', 'more than one number'],
  ['+15550100123,+15550100124', 'more than one number'],
])('%j is refused with %p', (input, cause) => {
  expect(normalizeCallNumber(input).reason).toMatch(cause);
});

test.each(['*101#', '555 0100,12'])('a message cannot go to %p', input => {
  expect(normalizeMessageNumber(input).reason).toMatch(
    'without *, # or a pause',
  );
});

test('an accepted number has exactly the digits and dial signs of its input, less a final pause', () => {
  const inputArbitrary = fc.string({
    unit: fc.constantFrom(...'01234567890123456789+*#,; -./()x\u202D'),
  });
  fc.assert(
    fc.property(inputArbitrary, input => {
      const numberResult = normalizeCallNumber(input);
      fc.pre(numberResult.ok && !/\(\W?0/.test(input));
      expect(numberResult.value).toBe(
        input.replace(/[^\d+*#,;]/g, '').replace(/[,;]+$/, ''),
      );
    }),
    { seed: 13, numRuns: 2000 },
  );
});
