import axios from 'axios';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { ApiError, errorReply } from '@/api/contract/errors';
import { routeUrl, type Route, type RouteInput, type RouteOutput } from '@/api/contract/route';

/** A file on the phone by its address, or a browser's own. */
export type Upload = Blob | { uri: string; name: string; type: string };

export type CallInput<R extends Route> = Partial<RouteInput<R>> & {
  file?: Upload;
  signal?: AbortSignal;
  /** For a large file, whose call may take longer than others. It hears the share that has been sent. */
  onSent?(share: number): void;
};

const TIMEOUT_MS = 10_000;
const LARGE_FILE_TIMEOUT_MS = 300_000;

/** The server gave no answer, so a change may or may not have been made. */
export class NoAnswerError extends Error {
  constructor(readonly timedOut: boolean) {
    super(
      timedOut ? 'Сервер не ответил за 10 секунд. Попробуйте ещё раз' : 'Нет связи. Проверьте подключение',
    );
    this.name = 'NoAnswerError';
  }
}

/** Being online means that our own server answers. */
export const useIsOnline = create<boolean>(() => true);

const SERVER_URL =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

/** False for a phone app that was built without EXPO_PUBLIC_SERVER_URL. */
export const HAS_SERVER_ADDRESS = Platform.OS === 'web' || SERVER_URL !== '';

/** The full address of a link that the server gave. The website is served by the server itself. */
export function serverUrl(link: string): string {
  return link.startsWith('/') ? SERVER_URL + link : link;
}

export function messageOf(error: unknown): string {
  const isExpected = error instanceof ApiError || error instanceof NoAnswerError;
  return isExpected ? error.message : 'Что-то пошло не так. Попробуйте ещё раз';
}

/** True when the same call may well succeed a little later. */
export function isPassing(error: unknown): boolean {
  if (error instanceof ApiError) return error.code === 'rate_limited' || error.code === 'unavailable';
  return error instanceof NoAnswerError;
}

function formOf(field: string, file: Upload): FormData {
  const form = new FormData();
  form.append(field, file as Blob);
  return form;
}

/** One request, with no thought for sessions. */
export async function send<R extends Route>(
  route: R,
  input: CallInput<R>,
  accessToken?: string,
): Promise<RouteOutput<R>> {
  const { params, query, headers, body } = input as Record<string, object | undefined>;
  const response = await axios
    .request<unknown>({
      method: route.method,
      url: serverUrl(routeUrl(route, { params, query })),
      headers: { ...headers, ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
      data: route.upload && input.file ? formOf(route.upload, input.file) : body,
      signal: input.signal,
      timeout: input.onSent ? LARGE_FILE_TIMEOUT_MS : TIMEOUT_MS,
      onUploadProgress: input.onSent && (({ progress = 0 }) => input.onSent?.(progress)),
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
    })
    .catch((error: unknown) => {
      if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
      const timedOut = error.code === 'ETIMEDOUT';
      if (!timedOut) useIsOnline.setState(false);
      throw new NoAnswerError(timedOut);
    });
  useIsOnline.setState(true);

  if (response.status >= 400) {
    const { data: refusal } = errorReply.safeParse(response.data);
    throw refusal
      ? new ApiError(refusal.code, refusal.message, refusal)
      : new ApiError('unavailable', 'Сервер недоступен. Попробуйте позже');
  }
  return (route.response === 'file' ? response.data : route.response.parse(response.data)) as RouteOutput<R>;
}
