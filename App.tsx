import type {ReactElement} from 'react';

import {DotoryApp} from './src/DotoryApp';
import {readBuildSettings} from './src/platform/buildSettings';
import {createNativeAdapters} from './src/platform/nativeAdapters';

const buildSettings = readBuildSettings();
const adapters = createNativeAdapters(buildSettings);

export function App(): ReactElement {
  return <DotoryApp adapters={adapters} apiUrl={buildSettings.apiUrl} />;
}
