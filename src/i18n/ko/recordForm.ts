import type {recordForm as english} from '../en/recordForm';

export const recordForm: typeof english = {
  newTitle: '새 기록',
  editTitle: '기록 수정',
  save: '저장',
  saveAndAddAnother: '저장하고 계속 쓰기',
  saveAsNew: '새 기록으로 저장',
  logAgain: '오늘 또 기록하기',
  deleteRecord: '기록 삭제',
  saved: '기록을 저장했어요.',
  savedNext: '저장했어요. 이어서 기록해 보세요.',
  deleted: '기록을 삭제했어요.',
  missing: '이미 삭제된 기록이에요.',
  preview_one: '저장하면 업적 {{count}}개 달성!',
  preview_other: '저장하면 업적 {{count}}개 달성!',
  labels: {
    categoryId: '카테고리',
    qualificationCode: '자격 종목',
    eventTypes: '어떤 일인가요? (선택)',
    title: '제목',
    date: '날짜',
    distanceKm: '거리 (km)',
    note: '메모 (선택)',
  },
  categoryPlaceholder: '카테고리 선택',
  qualificationPlaceholder: '국가자격 검색',
  titlePlaceholder: {
    none: '어떤 일을 해냈나요?',
    qualification: '어떤 시험에 합격했나요?',
    exercise: '어떤 운동을 했나요?',
    learning: '무엇을 배웠나요?',
    travel: '어디에 다녀왔나요?',
    everyday: '어떤 일이 있었나요?',
  },
  distancePlaceholder: '선택 입력',
  notePlaceholder: '어땠는지 남겨 보세요',
  errors: {
    categoryId: {
      required: '카테고리를 선택해 주세요.',
      unknown: '카테고리를 다시 선택해 주세요.',
    },
    qualificationCode: {
      required: '목록에서 자격 종목을 선택해 주세요.',
      unknown: '자격 종목을 다시 선택해 주세요.',
    },
    title: {
      required: '제목을 입력해 주세요.',
      too_long: '{{maxTitleLength}}자까지 쓸 수 있어요.',
      invalid_character:
        '저장할 수 없는 문자가 있어요. 붙여 넣은 부분을 다시 입력해 주세요.',
    },
    date: {
      invalid: '날짜를 다시 선택해 주세요.',
      too_early: '1900년부터 선택할 수 있어요.',
      in_future: '오늘까지만 선택할 수 있어요.',
    },
    distanceKm: {
      not_a_number: '10.5처럼 숫자로 입력해 주세요.',
      ambiguous_comma:
        '쉼표가 소수점인지 천 단위인지 헷갈려요. 점을 쓰거나 빼 주세요.',
      unsupported_unit: 'km 단위로 입력해 주세요. 500m는 0.5예요.',
      too_many_decimals:
        '소수점 아래 {{maxDecimalCount}}자리까지 쓸 수 있어요.',
      too_small: '0보다 커야 해요.',
      too_large: '{{maxDistanceKm, number}}km까지 입력할 수 있어요.',
    },
    note: {
      too_long: '{{maxNoteLength}}자까지 쓸 수 있어요.',
      invalid_character:
        '저장할 수 없는 문자가 있어요. 붙여 넣은 부분을 다시 입력해 주세요.',
    },
  },
  discardDialog: {
    title: '저장하지 않고 나갈까요?',
    message: '지금 나가면 입력한 내용이 사라져요.',
    discard: '나가기',
    keepEditing: '계속 쓰기',
  },
  deleteDialog: {
    title: '이 기록을 삭제할까요?',
    message: '삭제하면 되돌릴 수 없어요. 달성한 업적은 도감에 그대로 남아요.',
  },
  notice: {
    changedTitle: '그사이 기록이 바뀌었어요',
    changed:
      '더 최근에 수정된 내용이 있어요. 고쳐서 저장하면 어느 쪽을 남길지 고를 수 있어요.',
    reload: '최신 내용 열기',
    deletedTitle: '삭제된 기록이에요',
    deleted: '쓰던 내용은 그대로 있어요. 남기려면 새 기록으로 저장해 주세요.',
    failedTitle: '동기화하지 못한 기록이에요',
    conflict: '다른 기기에서도 수정됐어요. 어느 쪽을 남길지 골라 주세요.',
    openSyncQueue: '동기화에서 확인하기',
  },
  picker: {
    search: '자격증 검색',
    searchPlaceholder: '이름, 줄임말, 초성',
    clear: '검색어 지우기',
    count_one: '{{count}}개 종목',
    count_other: '{{count}}개 종목',
    noMatch: '목록에 없는 자격증이에요',
    notFound: '찾는 자격증이 없나요?',
    notListed:
      '큐넷(Q-Net)의 국가자격만 담겨 있어요. 토익, 운전면허처럼 다른 기관의 자격증은 배움에 기록해 주세요.',
    moveToLearning: '배움에 기록하기',
    moved: '카테고리를 배움으로 바꿨어요.',
  },
  grades: {
    기술사: '기술사',
    기능장: '기능장',
    기사: '기사',
    산업기사: '산업기사',
    기능사: '기능사',
    기능사보: '기능사보',
    서비스: '서비스',
    전문자격: '전문자격',
  },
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
