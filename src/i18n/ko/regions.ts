import type {regions as english} from '../en/regions';

export const regions: typeof english = {
  primer: {
    title: '다녀온 지역을 모아 보세요',
    message: '새로운 지역에서 앱을 열면 도감에 담겨요.',
    facts: {
      namesOnly: {
        title: '시·군·구 이름만 보내요',
        message: '정확한 위치는 보내지도, 저장하지도 않아요.',
      },
      whileOpen: {
        title: '앱을 쓰는 동안에만 확인해요',
        message: '백그라운드에서는 위치를 쓰지 않아요.',
      },
      daily: {
        title: '하루에 한 번 자동으로 확인해요',
        message: '설정에서 언제든 끌 수 있어요.',
      },
      anyTime: {
        title: '언제든 직접 확인할 수 있어요',
        message: '새 지역에서 ‘지금 위치 확인’을 눌러 보세요.',
      },
    },
    allow: '허용',
    skip: '나중에',
  },

  districtInProvince: '{{province}} {{district}}',
  progress: {
    shown: '{{current}} / {{target}}',
    spoken: '시·군·구 {{target}}곳 중 {{current}}곳 방문',
  },
  totals: {
    provinces: '{{target}}개 시·도 중 {{current}}곳 방문',
    complete: '전국 모든 지역을 다녀왔어요!',
  },
  empty: {
    title: '지금 있는 곳부터 시작해요',
    message:
      '전국 {{total}}개 시·군·구가 기다리고 있어요. 우리 동네부터 담아 보세요.',
  },
  province: {
    complete: '완주!',
    visit: '{{district}}, {{date}} 첫 방문',
    remaining: '아직 안 가 본 {{total}}곳',
    unvisited: '아직 안 가 본 시·도',
    districtCount_one: '{{count}}곳',
    districtCount_other: '{{count}}곳',
  },
  check: {
    button: '지금 위치 확인',
    locating: '어느 지역인지 찾고 있어요…',
    countdown: '{{seconds}}초 후 다시 확인',
    spokenCountdown: '1분 정도 지나면 다시 확인할 수 있어요',
  },
  permission: {
    needed: '지역 업적에는 위치 권한이 필요해요.',
  },
  outcomes: {
    new: {title: '도감에 담았어요'},
    visited: {
      title: '이미 도감에 있어요',
      message: '{{district}} · {{date}} 첫 방문',
    },
    outside: {
      title: '어느 지역인지 알 수 없어요',
      message: '국내 시·군·구만 모을 수 있어요. 이 위치는 저장하지 않았어요.',
    },
    imprecise: {
      title: '위치가 정확하지 않아요',
      message:
        '옆 지역과 구분하기 어려워요. ‘정확한 위치’를 켜고 다시 확인해 주세요.',
    },
    denied: {
      title: '위치 권한이 꺼져 있어요',
      message:
        '지역 업적은 위치 권한이 있어야 달성할 수 있어요. 다른 기능은 그대로 쓸 수 있어요.',
    },
    servicesOff: {
      title: '위치 서비스가 꺼져 있어요',
      message: '휴대폰 설정에서 위치를 켜고 다시 확인해 주세요.',
    },
    timeout: {
      title: '위치를 찾는 데 너무 오래 걸려요',
      message: '실외나 창가에서 다시 확인해 주세요.',
    },
    playServicesMissing: {
      title: 'Google Play 서비스가 필요해요',
      message: '설치하거나 업데이트하면 위치를 확인할 수 있어요.',
    },
    unavailable: {
      title: '위치를 가져오지 못했어요',
      message: '잠시 후 다시 확인해 주세요.',
    },
    deferred: {
      title: '인터넷에 연결되면 확인할게요',
      message: '연결됐을 때 있는 곳을 기준으로 확인해요.',
    },
    rateLimited: {
      title: '방금 확인했어요',
      message: '1분에 한 번 확인할 수 있어요.',
    },
    failed: {
      title: '지역을 저장하지 못했어요',
      wrongDate: '휴대폰의 날짜가 맞는지 살펴보고 다시 확인해 주세요.',
      unknownDistrict:
        '아직 목록에 없는 지역이에요. 앱을 업데이트한 뒤 다시 확인해 주세요.',
    },
  },
  lastCheck: {
    found: '오늘 확인: {{district}}',
    done: '오늘 자동 확인을 마쳤어요',
    due: '앱을 열 때 하루 한 번 확인해요',
    off: '자동 위치 확인이 꺼져 있어요',
  },
  celebration: {
    title: '새로운 지역 발견!',
    provinceComplete: '시·도 완주!',
  },
};
