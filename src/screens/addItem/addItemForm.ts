import type { LaunchKind, LiveKind } from '../../domain/items/item';
import type { City } from '../../types/catalog';

export interface TargetInput {
  target: string;
  title: string;
}

/** The input of every page. The sheet holds it, so that switching tabs loses nothing. */
export interface AddItemForm {
  appQuery: string;
  appName: string;
  scheme: string;
  inputByKind: Partial<Record<LaunchKind, TargetInput>>;
  liveTileKind: LiveKind;
  city: City | null;
  countdownTitle: string;
  /** Null until the user picks a date. */
  countdownDate: string | null;
}

export const EMPTY_INPUT: TargetInput = { target: '', title: '' };

export const EMPTY_FORM: AddItemForm = {
  appQuery: '',
  appName: '',
  scheme: '',
  inputByKind: {},
  liveTileKind: 'dateTile',
  city: null,
  countdownTitle: '',
  countdownDate: null,
};

/** A search query, and the app name that it prefills, do not count as input. */
export function hasUnsavedInput(form: AddItemForm): boolean {
  const texts = [
    form.appName === form.appQuery.trim() ? '' : form.appName,
    form.scheme,
    form.countdownTitle,
    ...Object.values(form.inputByKind).flatMap(({ target, title }) => [
      target,
      title,
    ]),
  ];
  return (
    texts.some(text => text.trim() !== '') ||
    form.city !== null ||
    form.countdownDate !== null
  );
}
