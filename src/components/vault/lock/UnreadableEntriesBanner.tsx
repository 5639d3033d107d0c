import { type ReactNode, useState } from 'react';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { formatCount } from '@/utils/formatCount';

export function UnreadableEntriesBanner(): ReactNode {
  const { vault } = useServices();
  const unreadableCount = useStoreState(vault.store, (state) => state.unreadableIds.length);
  const [isConfirming, setIsConfirming] = useState(false);
  if (unreadableCount === 0) return null;
  const countText = formatCount(unreadableCount, 'damaged entry', 'damaged entries');
  return (
    <>
      <Banner
        message={`${countText} couldn’t be opened. Nothing was deleted. Restoring your vault from a backup may repair this.`}
        action={{ label: `Remove ${countText}`, onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${countText}?`}
          message="This can’t be undone. Your other entries stay as they are."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => attemptWrite(vault.deleteUnreadableEntries)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
