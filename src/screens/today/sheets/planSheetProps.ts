import type {SheetControl} from '../../../components/sheet/useSheet';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';

export interface PlanSheetProps {
  sheet: SheetControl;
  /** The plan when the sheet opened, so that the preview is constant during the exit animation. */
  dayPlan: DayPlan;
}
