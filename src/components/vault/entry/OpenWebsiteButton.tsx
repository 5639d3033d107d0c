import type { ReactNode } from 'react';

import { attemptDeviceAction } from '@/components/ui/attemptAction';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/providers/ServicesContext';
import { getWebsiteUrl } from '@/utils/vault/getWebsiteUrl';

interface OpenWebsiteButtonProps {
  website: string;
}

export function OpenWebsiteButton({ website }: OpenWebsiteButtonProps): ReactNode {
  const { openWebPage } = useServices().adapters;
  const url = getWebsiteUrl(website);
  if (!url) return null;
  return (
    <IconButton
      icon="open-outline"
      label="Open website"
      onPress={() => attemptDeviceAction(() => openWebPage(url), 'Couldn’t open your browser.')}
    />
  );
}
