import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { ArticleHtml } from './ArticleHtml';

/** The delay before the renderer mounts, so that the list renders first. */
const PRELOAD_DELAY_MS = 200;
/** One element, so that the parser is evaluated too. */
const EMPTY_SECTIONS = ['<p></p>'];

/** Draws nothing. It evaluates the HTML renderer while the user chooses an article. */
export function RendererPreloader(): ReactElement | null {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? <ArticleHtml sections={EMPTY_SECTIONS} /> : null;
}
