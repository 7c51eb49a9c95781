import {screen} from '@testing-library/react-native';
import {FlatPressable} from '../../src/components/FlatPressable';
import {setPlatform} from '../platform/support/nativeEnvironment';
import {renderComponent} from '../support/renderComponent';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'button'],
  ['android', 'tab'],
] as const)('exposes a tab on %s with the role %s', (platform, role) => {
  setPlatform(platform);

  renderComponent(<FlatPressable role="tab" aria-selected />);

  expect(screen.getByRole(role)).toBeSelected();
});
