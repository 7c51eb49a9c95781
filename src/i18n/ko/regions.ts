import type {regions as english} from '../en/regions';

export const regions: typeof english = {
  primer: {
    title: '다녀온 동네를 모아 보세요',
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
        message: '새 동네에서 ‘지금 위치 확인’을 눌러 보세요.',
      },
    },
    allow: '허용',
    skip: '나중에',
  },
};
