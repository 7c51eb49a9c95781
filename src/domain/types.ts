/** A calendar date as `YYYY-MM-DD`, with no time or zone. */
export type LocalDate = string;

export type RecordCategoryId =
  'qualification' | 'exercise' | 'learning' | 'travel' | 'everyday';

export type CategoryId = 'region' | RecordCategoryId;

export type AchievementType = 'region' | 'record' | 'cumulative';

export type Language = 'en' | 'ko';

export type LocalizedText = Record<Language, string>;

/** The part of a record that the user enters. */
export interface RecordFields {
  categoryId: RecordCategoryId;
  title: string;
  date: LocalDate;
  note: string | null;
  distanceKm: number | null;
  qualificationCode: string | null;
  eventTypes: string[];
}

export interface LifeRecord extends RecordFields {
  id: string;
  revision: string;
  createdAt: string;
  updatedAt: string;
}

export interface Visit {
  id: string;
  province: string;
  district: string;
  firstVisitedOn: LocalDate;
  source: 'auto' | 'manual';
}

export interface Unlock {
  achievementId: string;
  unlockedAt: string;
  triggerType: AchievementType;
  triggerId: string | null;
  seen: boolean;
}
