export interface TextSharer {
  /** Opens the share sheet. Resolution does not imply delivery. */
  shareText(text: string): Promise<void>;
}
