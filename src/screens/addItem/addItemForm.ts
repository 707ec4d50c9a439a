import type { ItemAdder } from './useItemAdder';

/** The text of every tab's fields. The sheet holds it, so that switching tabs loses nothing. */
export const EMPTY_FORM = {
  appQuery: '',
  appName: '',
  scheme: '',
  webUrl: '',
  webTitle: '',
  automationName: '',
  countdownTitle: '',
};

export type AddItemForm = typeof EMPTY_FORM;

export interface AddItemTabProps {
  adder: ItemAdder;
  form: AddItemForm;
  onFormChange(changes: Partial<AddItemForm>): void;
}

/** A search, and the app name that it prefills, are not worth a question before closing. */
export function hasTypedText({
  scheme,
  webUrl,
  webTitle,
  automationName,
  countdownTitle,
}: AddItemForm): boolean {
  return [scheme, webUrl, webTitle, automationName, countdownTitle].some(
    text => text.trim() !== '',
  );
}
