import { lazy, Suspense, type ComponentProps, type ReactNode } from 'react';
import { Loading } from '../ui';

// Three routes share the chat library, which would otherwise join the website's first load.
const MessageList = lazy(() => import('./MessageList'));

export function Messages(props: ComponentProps<typeof MessageList>): ReactNode {
  return (
    <Suspense fallback={<Loading />}>
      <MessageList {...props} />
    </Suspense>
  );
}
