import type { ReactNode } from 'react';
import { OfficeScreen } from '../OfficeScreen';
import { ChangeLog } from './ChangeLog';

export default function ChangesPage(): ReactNode {
  return (
    <OfficeScreen title="Журнал">
      <ChangeLog />
    </OfficeScreen>
  );
}
