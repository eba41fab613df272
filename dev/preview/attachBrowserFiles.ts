import type { FakeServices } from '../fakes/createFakeServices';

export function attachBrowserFiles(_services: FakeServices): void {}
