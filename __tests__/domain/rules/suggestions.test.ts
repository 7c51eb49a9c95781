import {
  achievements,
  findAchievement,
  listAchievements,
} from '../../../src/domain/catalog';
import {
  findClosestAchievement,
  getPrefilledFields,
  getProgress,
  summarizeActivity,
} from '../../../src/domain/rules';
import {buildRecord, TODAY} from '../../support/builders';

describe('findClosestAchievement', () => {
  const summary = summarizeActivity(
    [buildRecord({categoryId: 'exercise', distanceKm: 9})],
    [],
  );
  const unlockedIds = new Set(['first_record', 'exercise_1', 'exercise_5km']);

  it('returns null for a new account', () => {
    expect(
      findClosestAchievement(summarizeActivity([], []), new Set(), TODAY),
    ).toBeNull();
  });

  it('returns the locked entry with the largest completed fraction', () => {
    expect(findClosestAchievement(summary, unlockedIds, TODAY)).toEqual({
      achievement: findAchievement('exercise_10km'),
      progress: {current: 9, target: 10},
    });
  });

  it('chooses among the given candidates', () => {
    const closest = findClosestAchievement(
      summary,
      unlockedIds,
      TODAY,
      listAchievements('everyday'),
    );

    expect(closest.achievement.id).toBe('streak_3');
  });

  it('skips an all-clear', () => {
    const candidates = [findAchievement('exercise_all_clear')];

    expect(
      findClosestAchievement(summary, unlockedIds, TODAY, candidates),
    ).toBeNull();
  });
});

describe('getPrefilledFields', () => {
  it.each(achievements.filter(({type}) => type === 'record'))(
    'gives fields that advance $id',
    achievement => {
      // The user picks the qualification; this one has the highest grade.
      const record = buildRecord({
        ...getPrefilledFields(achievement),
        qualificationCode: '0011',
      });

      const {current} = getProgress(
        achievement,
        summarizeActivity([record], []),
        new Set(),
        TODAY,
      );

      expect(current).toBeGreaterThan(0);
    },
  );

  it.each(['districts_1', 'streak_7', 'travel_all_clear'])(
    'returns null for %s',
    id => {
      expect(getPrefilledFields(findAchievement(id))).toBeNull();
    },
  );
});
