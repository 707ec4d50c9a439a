import { useState } from 'react';
import type { Result } from '../../types/result';
import { getFailureReason } from '../../utils/result';

interface FormValidation {
  /** Returns the reason beside a field, but only after the first submit. */
  getError(result: Result<unknown>): string | undefined;
  showErrors(): void;
  hideErrors(): void;
}

export function useFormValidation(): FormValidation {
  const [areErrorsVisible, setErrorsVisible] = useState(false);
  return {
    getError: result =>
      areErrorsVisible ? getFailureReason(result) : undefined,
    showErrors: () => setErrorsVisible(true),
    hideErrors: () => setErrorsVisible(false),
  };
}
