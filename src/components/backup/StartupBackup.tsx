import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';

/** Runs a due backup. Mount it after the first screen, because serializing blocks the JS thread. */
export function StartupBackup(): ReactNode {
  const { backup } = useServices();
  useEffect(() => void backup.runDueBackup(), [backup]);
  return null;
}
