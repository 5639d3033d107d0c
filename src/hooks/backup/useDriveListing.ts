import { useEffect, useState } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { BackupSummary, DriveState } from '@/schemas/backupState';
import type { RefreshResult } from '@/services/backup/createDriveOperations';

interface ListingResponse {
  directory: DriveState['directory'];
  result: RefreshResult;
}

interface DriveListing {
  backups: BackupSummary[];
  /** Null while the drive is being listed. `backups` then holds the previous listing. */
  result: RefreshResult | null;
  retryListing: () => void;
}

/** Lists the drive on mount, after each connection, and when a backup's outcome changes. */
export function useDriveListing(): DriveListing {
  const { backup } = useServices();
  const { backups, directory, failure } = useStoreState(backup.store, (state) => state);
  const lastBackupAt = useStoreState(backup.store, (state) => state.lastBackup?.createdAt);
  const [response, setResponse] = useState<ListingResponse | null>(null);

  useEffect(() => {
    void backup.refreshBackups().then((result) => setResponse({ directory, result }));
  }, [backup, directory, failure, lastBackupAt]);

  return {
    backups,
    result: response?.directory === directory ? response.result : null,
    retryListing() {
      setResponse(null);
      void backup.refreshBackups().then((result) => setResponse({ directory, result }));
    },
  };
}
