import type { Topic } from './jobs';

/** The user's row is gone, with all that cascades from it. Subscribers erase what does not. */
export const accountErased: Topic<{ userId: string }> = { topic: 'account-erased' };
