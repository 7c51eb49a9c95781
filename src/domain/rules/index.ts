export {getProgress, listAllClearRequirements, type Progress} from './progress';
export {
  type AchievementProgress,
  findClosestAchievement,
  getPrefilledFields,
  type PrefilledFields,
} from './suggestions';
export {
  type ActivitySummary,
  addRecordToSummary,
  type RuleRecord,
  type RuleVisit,
  summarizeActivity,
} from './summary';
export {findNewUnlocks, previewUnlocks} from './unlocks';
