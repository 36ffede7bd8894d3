import { usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/api/client/session';

const ALLOWED = /^\/(chat|chats\/[^/]+|sign-in)$/;

/** In the phone app a manager has the inbox and nothing else. The rest of their work is in the office. */
export function useIsInboxOnly(): boolean {
  return useSession(({ account }) => account?.role === 'manager') && Platform.OS !== 'web';
}

/** Brings such a manager back from wherever a launch or a link has led. */
export function InboxOnly(): null {
  const [router, path] = [useRouter(), usePathname()];
  const hasStrayed = useIsInboxOnly() && !ALLOWED.test(path);
  useEffect(() => {
    if (hasStrayed) router.replace('/chat');
  }, [hasStrayed, path, router]);
  return null;
}
