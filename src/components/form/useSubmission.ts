import {useEffect, useRef, useState} from 'react';

import {type ErrorCode, getErrorCode} from '../../utils/errors';
import {showToast} from '../toast/showToast';
import {type ErrorMessages, useErrorMessage} from './useErrorMessage';

export interface Submission<Args extends unknown[]> {
  /** Never rejects. Does nothing while an earlier call is pending. */
  submit: (...args: Args) => Promise<void>;
  isSubmitting: boolean;
  /** Set from a rejection until the next `submit` or `clearError`. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/**
 * Tracks the pending and error states of `action`, which is usually a form's `handleSubmit(onValid)`.
 * A rejection after the component has unmounted is shown as a toast.
 */
export function useSubmission<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  messageOverrides?: ErrorMessages,
): Submission<Args> {
  const getErrorMessage = useErrorMessage(messageOverrides);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function clearError(): void {
    setErrorCode(undefined);
  }

  function reportError(code: ErrorCode): void {
    if (isMountedRef.current) {
      setErrorCode(code);
    } else {
      showToast({message: getErrorMessage(code), isError: true});
    }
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
      reportError(getErrorCode(error));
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
