import type { ReactNode } from 'react';
import { OfficeScreen } from '../office/OfficeScreen';
import { Inbox } from './Inbox';

export default function OfficeChats(): ReactNode {
  return (
    <OfficeScreen title="Чаты" scroll={false}>
      <Inbox />
    </OfficeScreen>
  );
}
