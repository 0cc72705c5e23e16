export {
  type BaselineProgress,
  getBaselineMean,
  getBaselineProgress,
  getMissingEntries,
  isFirstDayAfterBaseline,
  listBaselineDates,
  type MissingEntries,
} from './baseline';
export {
  type DaySummary,
  type DiaryDay,
  isLoggedDay,
  listCalendarDays,
  summarizeDays,
} from './days';
export {
  type Effect,
  EFFECT_HISTORY_DAY_COUNT,
  type EffectClassification,
  type EffectEvidence,
  isConclusive,
  MIN_SAMPLE_COUNT,
} from './effects/effect';
export {estimateEffects} from './effects/estimateEffects';
export {getInsights, type Insights, rankEffects} from './effects/insights';
export {
  getCurvePeak,
  getExpectedLevel,
  getFlatCurveReason,
  getMorningPainMean,
  isPainAboveCurve,
  type PainPoint,
  predictPain,
} from './expectedPain';
export {getGoalMinutes} from './goals';
export {detectPainRise} from './painRise';
export {type GeneratedBlock, getEndMinute} from './plan/block';
export {
  findOverlappingBlock,
  getCompletionStart,
  isLeavingBlock,
} from './plan/completion';
export {
  addBlock,
  applyFlareDay,
  type BlockChange,
  changeBlock,
  setBlockStatus,
} from './plan/editing';
export {generatePlanBlocks} from './plan/generatePlanBlocks';
export {
  getPlanProgress,
  isBelowActivityFloor,
  isFlareDay,
} from './plan/progress';
export {getMean} from './statistics';
export {buildCarerSummary, type CarerSummary} from './summary/carerSummary';
export {
  HARD_DAY_PAIN_LEVEL,
  type PeriodStatistics,
  type Statistic,
} from './summary/periodStatistics';
export {
  getProgrammeProgress,
  PROGRAMME_WEEK_COUNT,
  type ProgrammeProgress,
} from './summary/programmeProgress';
