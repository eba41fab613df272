import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { PreviewApp } from './preview/PreviewApp';
import { createPreviewServices } from './preview/createPreviewServices';
import { applyScenario } from './scenarios/applyScenario';

const services = createPreviewServices();
Object.assign(globalThis, { fakeServices: services });

const scenarioName = new URLSearchParams(location.search).get('scenario');
if (scenarioName) {
  applyScenario(scenarioName, services);
  // Without the parameter, a reload keeps what was done since the seeding.
  history.replaceState(null, '', location.pathname);
}

registerRootComponent(() => createElement(PreviewApp, { services }));
