import {findUnlinkedModules} from '../../../scripts/phone/nativeModules';

it('reports a dependency with native code that is not linked', () => {
  expect(findUnlinkedModules([])).toContain(
    'react-native-keychain has native code but is not autolinked.',
  );
});

it('does not expect a JavaScript-only dependency to be linked', () => {
  expect(findUnlinkedModules([]).join()).not.toContain('axios');
});
