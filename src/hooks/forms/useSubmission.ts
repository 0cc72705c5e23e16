import {useRef, useState} from 'react';

import {getErrorCode} from '../../utils/errors';
import type {ErrorCode} from '../../utils/errors';
import {useErrorMessage} from './useErrorMessage';

interface Submission<Args extends unknown[]> {
  /** Never rejects. Does nothing while an earlier call is pending. */
  submit: (...args: Args) => Promise<void>;
  isSubmitting: boolean;
  /** Set from a rejection until the next `submit` or `clearError`. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Tracks the pending and error states of `action`, which is usually a form's `handleSubmit(onValid)`. */
export function useSubmission<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Submission<Args> {
  const getErrorMessage = useErrorMessage();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  function clearError(): void {
    setErrorCode(undefined);
  }

  async function submit(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsSubmitting(true);
    clearError();
    try {
      await action(...args);
    } catch (error) {
      setErrorCode(getErrorCode(error));
    } finally {
      isPendingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    submit,
    isSubmitting,
    errorMessage: errorCode && getErrorMessage(errorCode),
    clearError,
  };
}
