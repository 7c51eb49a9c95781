import type {sync as english} from '../en/sync';

export const sync: typeof english = {
  title: '동기화',
  syncNow: '지금 동기화',
  lastSynced: '마지막 동기화: {{date}} {{time}}',
  neverSynced: '이 휴대폰에서는 아직 동기화하지 않았어요',
  status: {
    synced: '모두 동기화했어요',
    syncing: '동기화하는 중',
    offline: '오프라인이에요',
    error: '동기화하지 못했어요',
    attention: '확인이 필요해요',
    waiting: '동기화 대기 중',
  },
  statusMessage: {
    synced: '모든 기록이 계정에 안전하게 저장돼 있어요.',
    offline: '변경 내용은 휴대폰에 보관했다가 연결되면 보낼게요.',
    error: '변경 내용은 그대로 있고, 자동으로 다시 시도해요.',
  },
  unreadable: {
    title_one: '읽을 수 없는 변경 {{count, number}}건',
    title_other: '읽을 수 없는 변경 {{count, number}}건',
    message:
      '휴대폰에 저장된 내용 일부가 손상돼 보낼 수 없어요. 최근 기록을 살펴보고 빠진 게 있으면 다시 남겨 주세요.',
  },
  sections: {failed: '확인할 기록', pending: '대기 중인 기록'},
  action: {create: '추가', update: '수정', delete: '삭제'},
  editRecord: '{{title}} 수정',
  fields: {
    title: '제목',
    categoryId: '카테고리',
    date: '날짜',
    qualificationCode: '자격 종목',
    eventTypes: '종류',
    distanceKm: '거리',
    note: '메모',
  },
  emptyField: '없음',
  differentField: '{{field}}, 서로 다름: {{value}}',
  versions: {
    mine: '이 휴대폰',
    theirs: '다른 기기',
    deleted: '삭제한 내용',
  },
  refused: {
    title: '저장하지 못했어요',
    deleteTitle: '삭제하지 못했어요',
    futureDate:
      '날짜가 미래로 되어 있어요. 휴대폰 시계를 확인하거나 날짜를 수정해 주세요.',
    fields: '다음 항목을 수정한 뒤 저장해 주세요: {{fields}}',
    unknown: '계정에 반영하지 못했어요. 내용은 이 휴대폰에 남아 있어요.',
    retry: '다시 시도',
  },
  editConflict: {
    title: '두 기기에서 수정했어요',
    message:
      '서로 다른 부분을 표시했어요. 하나만 남기거나 둘 다 남길 수 있어요.',
    keep: {mine: '이 휴대폰 내용 남기기', theirs: '다른 기기 내용 남기기'},
    keepBoth: '둘 다 남기기',
    confirmTitle: {
      mine: '이 휴대폰 내용만 남길까요?',
      theirs: '다른 기기 내용만 남길까요?',
    },
    confirmMessage: {
      mine: '다른 기기에서 수정한 내용은 사라져요.',
      theirs: '이 휴대폰에서 수정한 내용은 사라져요.',
    },
    confirm: '이것만 남기기',
  },
  deleteConflict: {
    title: '그래도 삭제할까요?',
    message: '여기서 삭제한 기록이 다른 기기에서 수정됐어요.',
    keep: '삭제하지 않기',
    delete: '그래도 삭제',
  },
  deletedElsewhere: {
    title: '다른 기기에서 삭제됐어요',
    message: '수정한 내용은 남아 있어요. 새 기록으로 저장할 수 있어요.',
    saveAsNew: '새 기록으로 저장',
  },
  discard: {
    label: '버리기',
    title: '변경 내용을 버릴까요?',
    lostRecord: '이 휴대폰에만 있는 기록이라 버리면 되돌릴 수 없어요.',
    lostEdit: '수정한 내용은 사라지고 기록은 원래대로 돌아가요.',
  },
  done: {
    kept: '기록을 남겨 두었어요.',
    keptBoth: '두 기록을 모두 남겼어요.',
    savedAsNew: '새 기록으로 저장했어요.',
    discarded: '변경 내용을 버렸어요.',
    retried: '다시 동기화할게요.',
  },
};
