import type { FakeServices } from '../fakes/createFakeServices';

export function attachBrowserAudio(_services: FakeServices): void {}
