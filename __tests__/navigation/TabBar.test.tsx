import {act} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createTestApp, flushPromises, openTab} from '../support/renderApp';

it('announces going offline once while two tabs are mounted', async () => {
  const {adapters, launchSignedIn} = await createTestApp();
  await launchSignedIn();
  await openTab('Records');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  act(() => adapters.network.setOnline(false));
  await flushPromises();

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Offline/)]]);
});
