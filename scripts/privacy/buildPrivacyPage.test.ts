import fs from 'node:fs';
import { buildPrivacyPage, PAGE_PATH } from './buildPrivacyPage';

test('the committed page holds the policy that the app shows', () => {
  expect(fs.readFileSync(PAGE_PATH, 'utf8')).toBe(buildPrivacyPage());
});
