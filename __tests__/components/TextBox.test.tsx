import {screen} from '@testing-library/react-native';
import {TextBox} from '../../src/components/TextBox';
import {lightPalette} from '../../src/theme/palette';
import {setPlatform} from '../platform/support/nativeEnvironment';
import {renderComponent} from '../support/renderComponent';

afterEach(() => jest.restoreAllMocks());

it('has a translucent selection and an opaque cursor on Android', () => {
  setPlatform('android');

  renderComponent(<TextBox label="Title" />);

  expect(screen.getByLabelText('Title').props).toMatchObject({
    selectionColor: `${lightPalette.accent}55`,
    cursorColor: lightPalette.accent,
  });
});
