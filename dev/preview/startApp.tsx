/* eslint-disable @typescript-eslint/no-require-imports -- Metro assets and a deferred module */
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {loadAsync as loadFonts} from 'expo-font';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {pixelBoldFont, pixelFont} from '../../src/theme/typography';
import {ControlPanel} from './ControlPanel';
import {PreviewDevice} from './PreviewDevice';
import {CONTROL_PANEL_ID} from './showPhoneFrame';

export async function startApp(): Promise<void> {
  const apiUrl =
    new URLSearchParams(window.location.search).get('api') ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://127.0.0.1:8000';

  // A phone has the fonts and Skia before its bundle starts.
  await Promise.all([
    loadFonts({
      [pixelFont]: require('galmuri/dist/Galmuri11.woff2'),
      [pixelBoldFont]: require('galmuri/dist/Galmuri11-Bold.woff2'),
    }),
    LoadSkiaWeb({locateFile: () => '/canvaskit.wasm'}),
  ]);

  performance.mark('app-start');
  const device = new PreviewDevice(apiUrl);
  window.previewDevice = device;

  // Skia's web module reads CanvasKit when it is evaluated, so the app loads only now.
  const {
    DotoryApp,
  }: typeof import('../../src/DotoryApp') = require('../../src/DotoryApp');
  AppRegistry.registerComponent('main', () => DotoryApp);
  AppRegistry.runApplication('main', {
    rootTag: document.getElementById('root'),
    initialProps: {
      adapters: device.adapters,
      apiUrl,
      httpAdapter: device.httpAdapter,
    },
  });

  const panelElement = window.parent.document.getElementById(CONTROL_PANEL_ID);
  if (panelElement) {
    panelElement.replaceChildren(window.parent.document.createElement('div'));
    createRoot(panelElement.firstElementChild!).render(
      <ControlPanel device={device} />,
    );
  }
}
