import type {records as english} from '../en/records';

export const records: typeof english = {
  add: '새 기록',
  addOnDate: '{{date}}에 기록하기',
  views: {label: '보기 방식', list: '목록', calendar: '달력'},
  syncState: {pending: '동기화 대기', failed: '동기화 실패'},
  unlocked: '업적 달성: {{title}}',
  empty: {
    message: '아직 기록이 없어요. 첫 기록을 남겨 보세요.',
    action: '기록하기',
  },
  download: {
    title: '기록을 불러오는 중',
    message: '기록을 불러오고 있어요. 잠시만 기다려 주세요.',
    progress: '{{downloadedCount, number}} / {{totalCount, number}}',
    pausedTitle: '연결을 기다리는 중',
    pausedMessage:
      '기록은 안전하게 보관돼 있어요. 연결되면 바로 불러올게요. 새 기록은 지금도 남길 수 있어요.',
  },
  failure: {
    title_one: '확인이 필요한 기록 {{count, number}}개',
    title_other: '확인이 필요한 기록 {{count, number}}개',
    message: '동기화하지 못했어요. 눌러서 확인해 주세요.',
    deleteMessage: '삭제하지 못한 기록이 있어요. 눌러서 확인해 주세요.',
  },
  menu: {
    title: '기록',
    open: '{{title}} 더보기',
    logAgain: '오늘 또 기록하기',
    logAgainShort: '또 기록',
    logAgainHint: '메모만 빼고 그대로 기록해요',
    loggedAgain: '오늘 날짜로 기록했어요.',
    review: '동기화 실패 이유 보기',
  },
  delete: {
    title: '이 기록을 삭제할까요?',
    message: '삭제하면 되돌릴 수 없어요. 달성한 업적은 도감에 그대로 남아요.',
    done: '기록을 삭제했어요.',
  },
  calendar: {
    backToToday: '오늘로 돌아가기',
    notDownloaded: '아직 불러오지 못한 기록이 있어요.',
    emptyDay: '이날은 기록이 없어요. +를 눌러 남겨 보세요.',
    emptyToday: '오늘은 아직 기록이 없어요. +를 눌러 남겨 보세요.',
  },
  search: {
    open: '기록 검색',
    label: '검색',
    placeholder: '제목, 메모, 자격증 이름',
    clear: '검색어 지우기',
    category: '카테고리',
    resultCount_one: '검색 결과 {{count, number}}개',
    resultCount_other: '검색 결과 {{count, number}}개',
    noResults: '찾는 기록이 없어요. 더 짧은 단어로 검색해 보세요.',
    noResultsInCategory: '이 카테고리에는 찾는 기록이 없어요.',
    searchAll: '전체에서 검색',
  },
};
