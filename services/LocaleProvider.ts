export interface LocaleProvider {
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): readonly string[];
}
