import type { Language } from '@/domain/tables';

interface SourceBase {
  id: string;
  publisher: Record<Language, string>;
  url?: string;
  /** The host of the third-party copy that was read in place of the original. */
  copyHost?: string;
}

interface TitledSource extends SourceBase {
  /** The page's own title, in its original language. */
  title: string;
  /** Present when `title` is Japanese. */
  englishGloss?: string;
  /** Tells apart the sources that share a title. */
  japaneseGloss?: string;
}

/** A page whose title is unknown; `description` is never shown as a title. */
interface DescribedSource extends SourceBase {
  description: Record<Language, string>;
}

export type Source = TitledSource | DescribedSource;
