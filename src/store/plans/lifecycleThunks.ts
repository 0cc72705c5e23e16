import {generatePlanBlocks} from '../../guidance';
import type {Plan, RecordDraft} from '../../types/records';
import {getGeneratedBlockId, getPlanId} from '../../utils/recordIds';
import {selectUserId} from '../account/selectors';
import {selectToday} from '../clock/clockSlice';
import {selectGuidanceDiary} from '../entries/selectors';
import {selectEffects} from '../guidance/guidanceSlice';
import {recomputeGuidance} from '../guidance/thunks';
import {updateRecords} from '../records/thunks';
import type {AppThunk, RootState} from '../types';
import {selectExpiredPlans, selectNeedsPlan} from './selectors';

function createDraftPlan(state: RootState): RecordDraft<Plan> {
  const userId = selectUserId(state);
  const date = selectToday(state);
  const generatedBlocks = generatePlanBlocks(
    selectGuidanceDiary(state),
    selectEffects(state),
    date,
  );
  // Two devices can generate different plans. With the category in the id, an
  // entry from one never completes a block of another category on the other.
  const blocks = generatedBlocks.map(block => {
    const indexInCategory = generatedBlocks
      .filter(({categoryId}) => categoryId === block.categoryId)
      .indexOf(block);
    const blockKey = `${block.categoryId}/${indexInCategory}`;
    return {...block, id: getGeneratedBlockId(userId, date, blockKey)};
  });
  return {id: getPlanId(userId, date), date, status: 'draft', blocks};
}

function listClosedPlans(state: RootState): Plan[] {
  return selectExpiredPlans(state).map(plan => ({...plan, status: 'closed'}));
}

/** Generates today's plan if it is due, and closes the plans of earlier days. */
export function reconcilePlans(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectNeedsPlan(getState())) {
      dispatch(recomputeGuidance());
      await dispatch(
        updateRecords(state => ({plans: [createDraftPlan(state)]}), {
          plans: 'generated',
        }),
      );
    }
    if (selectExpiredPlans(getState()).length > 0) {
      await dispatch(
        updateRecords(state => ({plans: listClosedPlans(state)}), {
          plans: 'automatic',
        }),
      );
    }
  };
}
