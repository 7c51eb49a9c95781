export {getProgress, listAllClearRequirements, type Progress} from './progress';
export {
  type AchievementProgress,
  findClosestAchievement,
  getPrefilledFields,
} from './suggestions';
export {
  type ActivitySummary,
  addRecordToSummary,
  type RuleRecord,
  summarizeActivity,
} from './summary';
export {findNewUnlocks, previewUnlocks} from './unlocks';
