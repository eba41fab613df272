import { captureRef } from 'react-native-view-shot';

import { appStateLifecycle } from '@/services/appStateLifecycle';

import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeServices } from '../fakes/createFakeServices';
import { attachBrowserAudio } from './attachBrowserAudio';
import { attachBrowserFiles } from './attachBrowserFiles';

/** Returns the test fakes, connected to what a browser can provide. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices(localStorage);
  appStateLifecycle.subscribe(visibility =>
    services.appLifecycle.setVisibility(visibility)
  );
  services.localeProvider.getLanguageTags = () => navigator.languages;
  services.logger.logError = (message, error) => console.warn(message, error);
  services.viewCapturer.capturePng = (view, size) => {
    services.viewCapturer.calls.push(size);
    return captureRef(view, { ...size, format: 'png', result: 'data-uri' });
  };
  attachBrowserAudio(services);
  attachBrowserFiles(services);
  return services;
}
