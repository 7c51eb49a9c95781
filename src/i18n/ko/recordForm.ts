import type {recordForm as english} from '../en/recordForm';

export const recordForm: typeof english = {
  calendar: {
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    chooseMonth: '{{month}}, 연도와 월 선택',
    earlierYears: '이전 연도',
    laterYears: '다음 연도',
    year: '연도',
    month: '월',
    selected: '선택됨',
    weekdayInitials: '일월화수목금토',
  },
};
