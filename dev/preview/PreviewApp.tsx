import type { ReactElement } from 'react';

import { App } from '@/app/App';

import type { FakeServices } from '../fakes/createFakeServices';
import { ActivityPanel } from './ActivityPanel';

export function PreviewApp({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  return (
    <>
      <App services={services} />
      <ActivityPanel activityLog={services.activityLog} />
    </>
  );
}
