import type {SheetControl} from '../../../components/sheet/useSheet';
import {useSubmission} from '../../../hooks/forms/useSubmission';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import type {PlanWrite} from '../usePlanWriter';

export interface PlanSheetProps {
  sheet: SheetControl;
  /** The plan when the sheet opened, so the preview holds still during the exit animation. */
  dayPlan: DayPlan;
}

/** A write that succeeds closes `sheet`; one that fails leaves it open with `errorMessage`. */
export function useSheetSubmission(
  sheet: SheetControl,
): ReturnType<typeof useSubmission<[startWrite: () => PlanWrite]>> {
  return useSubmission(async startWrite => {
    // A second tap can arrive during the exit animation.
    if (sheet.isOpen) {
      sheet.close(await startWrite());
    }
  });
}
