import {splitDifference} from '../../../../src/screens/main/syncQueue/splitDifference';

it.each([
  ['a walk home', 'a run home', ['a ', 'walk', ' home']],
  ['a long walk', 'a walk', ['a ', 'long ', 'walk']],
  ['a walk', 'a long walk', ['a ', '', 'walk']],
  ['go go go', 'go go', ['go go', ' go', '']],
  ['same', 'same', ['same', '', '']],
  ['축하 🎉', '축하 🎊', ['축하 ', '🎉', '']],
])('splits "%s" around its difference from "%s"', (text, otherText, parts) => {
  const [prefix, changed, suffix] = parts;

  expect(splitDifference(text, otherText)).toEqual({prefix, changed, suffix});
});
