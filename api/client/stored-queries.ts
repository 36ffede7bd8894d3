import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android cannot read back a stored value of over 2 MB, and a Russian letter takes two bytes.
const MAX_LENGTH = 900_000;

/** As much of the cache as fits on the device: the user's own records first, then the latest that were read. */
export function serializeWhatFits(client: PersistedClient): string {
  const isOwn = ({ queryKey }: { queryKey: readonly unknown[] }): number => Number(Boolean(queryKey[2]));
  let room = MAX_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((one, other) => isOwn(other) - isOwn(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    // A stored error would come back as a bare object, and its data is good all the same.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
