export interface SmsDraft {
  recipients: string[];
  body: string;
}

export interface SmsComposer {
  /**
   * Opens the system composer and resolves when it closes, which does not
   * imply delivery. Resolves to 'unavailable' on a device without SMS, and
   * rejects when the composer fails.
   */
  open(draft: SmsDraft): Promise<'closed' | 'unavailable'>;
}
