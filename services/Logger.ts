export interface Logger {
  logError(message: string, error: unknown): void;
}
