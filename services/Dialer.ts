export interface Dialer {
  /**
   * Hands `phone` to the phone app, where the user confirms the call.
   * Rejects when the device cannot dial it, and on iOS possibly on cancellation.
   */
  dial(phone: string): Promise<void>;
}
