import { create } from 'zustand';
import { onSignOut } from './session';

/** A photo that the server already holds. */
export interface AttachedPhoto {
  id: string;
  url: string;
}

export interface Draft {
  text: string;
  photo: AttachedPhoto | null;
  /** Goes past the consultant. */
  toManager: boolean;
}

export const EMPTY_DRAFT: Draft = { text: '', photo: null, toManager: false };

/** The key of the buyer's own conversation, for which a guest may write before signing in. */
export const OWN_THREAD = 'own';

/** What is typed and not yet sent, for each conversation. It outlives the screen. */
export const useDrafts = create<Record<string, Draft>>(() => ({}));

export function editDraft(key: string, change: Partial<Draft>): void {
  useDrafts.setState((drafts) => ({ [key]: { ...EMPTY_DRAFT, ...drafts[key], ...change } }));
}

onSignOut(() => useDrafts.setState({}, true));
