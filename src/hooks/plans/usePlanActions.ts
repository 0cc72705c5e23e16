import {
  type BlockCompletion,
  completeBlock,
  editPlan,
  type PlanEdit,
  type PlanUndo,
  reopenBlock,
} from '../../store/plans/editThunks';
import {useAppDispatch} from '../useStore';

interface PlanActions {
  editPlan: (edit: PlanEdit) => Promise<PlanUndo>;
  completeBlock: (completion: BlockCompletion) => Promise<PlanUndo>;
  reopenBlock: (blockId: string) => Promise<PlanUndo>;
}

export function usePlanActions(date: string): PlanActions {
  const dispatch = useAppDispatch();
  return {
    editPlan: edit => dispatch(editPlan(date, edit)),
    completeBlock: completion => dispatch(completeBlock(date, completion)),
    reopenBlock: blockId => dispatch(reopenBlock(date, blockId)),
  };
}
