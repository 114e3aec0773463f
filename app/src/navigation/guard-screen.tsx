import type { ReactElement } from 'react';

import { CrashGuard } from '../components/CrashGuard';

interface Screen {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

export function guardScreen({ children, navigation }: Screen) {
  return (
    <CrashGuard onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashGuard>
  );
}
