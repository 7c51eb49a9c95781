import type {stats as english} from '../en/stats';

export const stats: typeof english = {
  period: '기간',
  allTime: '전체 기간',
  year: '{{year}}년',
  empty: {
    title: '이야기는 이제 시작이에요',
    message:
      '오늘 일도, 몇 년 전 일도 좋아요. 기록하면 여기에 차곡차곡 쌓여요.',
    action: '기록하기',
  },
  totals: {
    records: '남긴 기록',
    activeDays: '기록한 날',
    currentStreak: '현재 연속',
    bestStreak: '최장 연속',
    bestStreakInYear: '{{year}}년 최장 연속',
    exerciseDistance: '운동 거리(km)',
    districts: '방문한 지역',
    newDistricts: '새로 간 지역',
  },
  heatMap: {
    title: '나의 하루하루',
    previousYear: '이전 연도',
    nextYear: '다음 연도',
    less: '적음',
    more: '많음',
    description: '{{year}}년에 기록한 날. {{months}}',
  },
  charts: {
    byMonth: '월별 기록',
    byYear: '연도별 기록',
    allYears: '모든 연도를 합친 기록이에요',
    empty: '이 기간에는 아직 기록이 없어요.',
  },
  timeline: {
    title: '인생 연대기',
    unlockCount_one: '업적 {{count}}개',
    unlockCount_other: '업적 {{count}}개',
    empty: '이 기간에 달성한 업적이 아직 없어요.',
  },
};
