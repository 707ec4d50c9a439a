import { DAY_MS } from '../../src/constants/time';
import { createBackupJson, createLargeRecords } from '../sampleData';
import { chooseLayoutAction, pressControl, renderApp } from './renderApp';
import { createSampleState } from './sampleState';
import { TEST_TIMESTAMP } from './testTime';

export const SAMPLE_NAMES = ['Home', 'Work', 'Travel'];

/** Two layouts of three items, written a day ago by another device. */
export const OTHER_BACKUP = createBackupJson(
  createLargeRecords(2, 3, TEST_TIMESTAMP),
  TEST_TIMESTAMP - DAY_MS,
);

export async function openSettings(deviceState = {}) {
  const device = await renderApp({ ...createSampleState(), ...deviceState });
  await pressControl('Settings');
  return device;
}

export function pressBackUpNow() {
  return pressControl(/^Back up now/);
}

export function pressRestore() {
  return pressControl(/Replace or merge/);
}

/** Starts on the layouts list. */
export async function deleteLayout(name) {
  await chooseLayoutAction(name, 'Delete');
  await pressControl('Delete');
}

/** Starts on the layouts list. */
export async function openRecentlyDeleted() {
  await pressControl('Settings');
  await pressControl(/^Recently deleted/);
}
