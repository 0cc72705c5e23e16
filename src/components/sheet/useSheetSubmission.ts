import {type Submission, useSubmission} from '../form/useSubmission';
import type {SheetControl} from './useSheet';

/** Resolves to a function that shows the write's toast, which an open sheet would cover. */
export type SheetWrite = Promise<() => void>;

/** A write that succeeds closes `sheet`; one that fails leaves it open with `errorMessage`. */
export function useSheetSubmission(
  sheet: SheetControl,
): Submission<[startWrite: () => SheetWrite]> {
  return useSubmission(async startWrite => {
    // A second tap can arrive during the exit animation.
    if (sheet.isOpen) {
      sheet.close(await startWrite());
    }
  });
}
