import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { InteractionManager } from 'react-native';

import { PreviewApp } from './preview/PreviewApp';
import { createPreviewServices } from './preview/createPreviewServices';
import { applyScenario } from './scenarios/applyScenario';

// With a deadline, react-native-web renders list batches on a timer, as a phone
// does. Its default, requestIdleCallback, can stall while no frame is drawn.
InteractionManager.setDeadline(16);

const services = createPreviewServices();
Object.assign(globalThis, { fakeServices: services });

const scenarioName = new URLSearchParams(location.search).get('scenario');
if (scenarioName) {
  applyScenario(scenarioName, services);
  // Without the parameter, a reload keeps what was done since the seeding.
  history.replaceState(null, '', location.pathname);
}

registerRootComponent(() => createElement(PreviewApp, { services }));
