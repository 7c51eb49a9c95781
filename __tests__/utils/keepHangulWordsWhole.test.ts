import {keepHangulWordsWhole} from '../../src/utils/keepHangulWordsWhole';

it('joins the syllables of each word and leaves the spaces breakable', () => {
  expect(keepHangulWordsWhole('첫 기록')).toBe('첫 기\u2060록');
});

it('leaves other scripts unchanged', () => {
  expect(keepHangulWordsWhole('First 10K 🎉')).toBe('First 10K 🎉');
});
