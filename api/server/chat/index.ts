import type { Platform } from '../platform/platform';
import type { ChatConfig } from './environment';
export type Chat = object;

export async function registerChat(_platform: Platform, _config: ChatConfig, _below: object): Promise<Chat> {
  return {};
}
