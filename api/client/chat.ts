import { useInfiniteQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { chatRoutes, type ChatMessage, type ChatThread, type InboxThread } from '@/api/contract/chat';
import { MINUTE_MS } from '@/utils/moscow-time';
import { holdConnection, useChatState } from './chat-socket';
import { routeKey, useRouteMutation, useRouteQuery } from './queries';
import { call, useSession } from './session';
import { useIsOnline, type CallInput } from './transport';

const PAGE_SIZE = 30;
// Before the signed links to photos run out.
const HISTORY_FRESH_MS = 30 * MINUTE_MS;

/** Keeps the socket open while the screen is mounted. True when a message can be sent. */
export function useChatConnection(): boolean {
  const accountId = useSession(({ account }) => account?.id);
  useEffect(() => (accountId ? holdConnection() : undefined), [accountId]);
  const isOnline = useIsOnline();
  return useChatState(({ isConnected }) => isConnected) && isOnline;
}

/** Read again each minute, since the working day begins and ends with no event. */
export function useThread(id: string): UseQueryResult<ChatThread> {
  return useRouteQuery(chatRoutes.getThread, { params: { id } }, { refetchInterval: MINUTE_MS });
}

export function useInbox(limit: number): UseQueryResult<{ items: InboxThread[]; total: number }> {
  return useRouteQuery(chatRoutes.listInbox, { query: { limit } }, { keepPrevious: true });
}

export function useSetMode(): UseMutationResult<ChatThread, Error, CallInput<typeof chatRoutes.setMode>> {
  return useRouteMutation(chatRoutes.setMode, [chatRoutes.getThread, chatRoutes.listInbox]);
}

/** The history and what the socket brought after it, newest first and each message once. */
export function joinMessages(history: ChatMessage[], received: ChatMessage[]): ChatMessage[] {
  const newer = received.filter(({ seq }) => seq > (history[0]?.seq ?? 0));
  const bySeq = new Map([...newer, ...history].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((one, other) => other.seq - one.seq);
}

export interface Messages {
  data: ChatMessage[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): unknown;
  /** Absent once the first message is shown. */
  showEarlier?(): unknown;
}

export function useMessages(threadId: string): Messages {
  const params = { id: threadId };
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: routeKey(chatRoutes.listMessages, params),
    queryFn: ({ pageParam: before, signal }) =>
      call(chatRoutes.listMessages, { params, query: { before, limit: PAGE_SIZE }, signal }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam({ items }) {
      const oldest = items.at(-1)?.seq;
      return oldest === 1 ? undefined : oldest;
    },
    refetchOnMount: 'always',
    refetchInterval: HISTORY_FRESH_MS,
  });
  const received = useChatState((state) => state.received).filter((message) => message.threadId === threadId);
  return {
    data:
      data &&
      joinMessages(
        data.pages.flatMap(({ items }) => items),
        received,
      ),
    ...{ error, isFetching, refetch },
    showEarlier: hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
