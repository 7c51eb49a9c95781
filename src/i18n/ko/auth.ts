import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  tagline: '하나씩 모으는 내 인생 업적 도감',
  privacyNote: '내 도감은 나만 볼 수 있어요.',
  privacyPolicy: '개인정보 처리방침',
  linkFailed: '페이지를 열지 못했어요.',
  providers: {kakao: '카카오', google: 'Google', apple: 'Apple'},
  methods: {
    kakao: '카카오 로그인',
    google: 'Google 계정으로 로그인',
    apple: 'Apple로 로그인',
    password: '아이디로 시작하기',
  },
  refused: '{{provider}} 로그인에 실패했어요. 다시 시도해 주세요.',
  unconfigured:
    '{{provider}} 로그인은 아직 준비 중이에요. 다른 방법을 이용해 주세요.',
  expired: {
    title: '로그인이 만료됐어요',
    password:
      '{{loginId}} 계정으로 다시 로그인해 주세요. 동기화하지 않은 기록도 그대로 있어요.',
    provider:
      '{{provider}} 계정으로 다시 로그인해 주세요. 동기화하지 않은 기록도 그대로 있어요.',
  },
  deleted: {
    title: '탈퇴가 완료됐어요',
    message: '도감과 기록을 모두 지웠어요. 그동안 함께해 주셔서 감사해요.',
  },
  modes: {
    label: '로그인 또는 회원가입',
    signIn: {tab: '로그인', title: '내 도감 열기', submit: '로그인'},
    signUp: {tab: '회원가입', title: '내 도감 만들기', submit: '가입하기'},
  },
  loginId: {
    label: '아이디',
    hint: '영문, 숫자, 밑줄(_)로 {{min}}~{{max}}자',
    errors: {
      required: '아이디를 입력해 주세요.',
      too_short: '{{min}}자 이상 입력해 주세요.',
      too_long: '{{max}}자까지 입력할 수 있어요.',
      contains_hangul: '한글은 쓸 수 없어요. 영문 자판으로 바꿔 주세요.',
      invalid_character: '영문, 숫자, 밑줄(_)만 쓸 수 있어요.',
    },
  },
  password: {
    label: '비밀번호',
    currentLabel: '현재 비밀번호',
    newLabel: '새 비밀번호',
    hint: '문자와 숫자를 섞어 {{min}}자 이상',
    show: '비밀번호 보기',
    hide: '비밀번호 숨기기',
    errors: {
      required: '비밀번호를 입력해 주세요.',
      too_short: '{{min}}자 이상 입력해 주세요.',
      too_long: '{{max}}자까지 입력할 수 있어요.',
      missing_letter: '문자를 하나 이상 넣어 주세요.',
      missing_digit: '숫자를 하나 이상 넣어 주세요.',
      invalid_character: '쓸 수 없는 문자가 들어 있어요.',
    },
  },
  recover: {
    link: '비밀번호를 잊으셨나요?',
    title: '비밀번호 재설정',
    message: '보관해 둔 복구 코드를 입력하고 새 비밀번호를 정해 주세요.',
    codeLabel: '복구 코드',
    codeHint: '대소문자, 띄어쓰기, 하이픈(-)은 상관없어요.',
    codeRequired: '복구 코드를 입력해 주세요.',
    noCodeTitle: '복구 코드가 없나요?',
    noCodeMessage:
      '이메일 주소를 수집하지 않아 코드를 보내 드릴 수 없어요. 로그인된 다른 기기가 있다면 그 기기에서 도감을 내보낼 수 있어요.',
    submit: '재설정하기',
  },
  recoveryCode: {
    title: '내 복구 코드',
    message: '비밀번호를 잊었을 때 도감을 되찾을 수 있는 유일한 방법이에요.',
    shownOnce: '지금 한 번만 보여 드려요. 안전한 곳에 보관해 주세요.',
    worksOnce: '일회용 코드예요. 이전에 받은 코드는 더 이상 쓸 수 없어요.',
    copy: '코드 복사',
    copied: '복사했어요',
    copyFailed: '복사하지 못했어요. 코드를 직접 적어 주세요.',
    acknowledge: '보관했어요',
    reminder: '코드를 보관한 뒤 아래 버튼을 눌러 주세요.',
    notIssued: '복구 코드를 발급하지 못했어요. 설정에서 다시 받아 주세요.',
  },
};
