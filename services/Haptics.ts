/** Fire-and-forget feedback; never the only response to an action. */
export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}
