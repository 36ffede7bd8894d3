import { router } from 'expo-router';
import { create } from 'zustand';
import type { AttachedPhoto } from '@/api/client/chat-draft';
import { onSignOut } from '@/api/client/session';

/** The chuck's form, as typed. */
export interface ChuckDraft {
  brand: string;
  model: string;
  diameterMm: string;
  notes: string;
  photo?: AttachedPhoto;
}

const EMPTY: ChuckDraft = { brand: '', model: '', diameterMm: '', notes: '' };

/** What a new chuck's form opens with. It is not in the address, since a photo's link is private. */
export const useChuckDraft = create(() => EMPTY);
onSignOut(() => useChuckDraft.setState(EMPTY, true));

export function addChuck(known: Partial<ChuckDraft> = {}): void {
  useChuckDraft.setState({ ...EMPTY, ...known }, true);
  router.push('/chuck/edit');
}
