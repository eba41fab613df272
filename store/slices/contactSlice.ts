import type { SliceContext } from '../AppState';

export type ContactSlice = Record<never, never>;

export function createContactSlice(_context: SliceContext): ContactSlice {
  return {};
}
