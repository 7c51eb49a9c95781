import type {errors as english} from '../en/errors';

export const errors: typeof english = {
  unreachable: '연결할 수 없어요. 네트워크를 확인하고 다시 시도해 주세요.',
  service_unavailable:
    '지금은 서버를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',
  rate_limited_one:
    '시도 횟수가 너무 많아요. {{count}}분 후에 다시 시도해 주세요.',
  rate_limited_other:
    '시도 횟수가 너무 많아요. {{count}}분 후에 다시 시도해 주세요.',
  storage:
    '휴대폰에 저장하지 못했어요. 저장 공간을 확보하고 다시 시도해 주세요.',
  unknown: '문제가 생겼어요. 다시 시도해 주세요.',
  byCode: {
    invalid_credentials: '아이디 또는 비밀번호가 맞지 않아요.',
    invalid_recovery_code: '아이디 또는 복구 코드가 맞지 않아요.',
    invalid_id_token: '로그인 정보를 확인하지 못했어요. 다시 시도해 주세요.',
    session_expired: '로그인이 만료됐어요. 다시 로그인해 주세요.',
    account_deleted: '탈퇴한 계정이에요.',
    wrong_password: '현재 비밀번호가 맞지 않아요.',
    login_id_taken: '이미 사용 중인 아이디예요.',
    password_too_common:
      '너무 흔한 비밀번호예요. 다른 비밀번호를 입력해 주세요.',
    record_limit_reached:
      '기록은 100,000개까지 남길 수 있어요. 다른 기록을 삭제한 뒤 추가해 주세요.',
    provider_not_configured: '아직 사용할 수 없는 로그인 방법이에요.',
    provider_unavailable:
      '로그인 서비스가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
    validation_failed: '입력한 내용을 확인하고 다시 시도해 주세요.',
  },
};
