import { useEffect } from 'react';

import { useLinkOpener } from '@/hooks/useLinkOpener';
import { useServices } from '@/providers/ServicesContext';

/** Opens the screen of each link and notification tap. No link leads into the vault. */
export function LinkHandler(): null {
  const openLink = useLinkOpener();
  const { linkSource } = useServices().adapters;

  useEffect(() => linkSource.subscribe(openLink), [linkSource, openLink]);

  return null;
}
