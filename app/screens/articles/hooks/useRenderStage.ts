import { startTransition, useEffect, useState } from 'react';

type RenderStage = 'heading' | 'firstSections' | 'complete';

/**
 * Advances one stage after each commit, at low priority. The first stage needs
 * no HTML renderer, so the screen transition starts before it is evaluated.
 */
export function useRenderStage(): RenderStage {
  const [stage, setStage] = useState<RenderStage>('heading');
  useEffect(() => {
    if (stage === 'complete') return;
    startTransition(() =>
      setStage(stage === 'heading' ? 'firstSections' : 'complete')
    );
  }, [stage]);
  return stage;
}
