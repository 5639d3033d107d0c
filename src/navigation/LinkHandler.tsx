import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { useLinkOpener } from '@/hooks/useLinkOpener';

/** Opens the screen of each link and notification tap. No link leads into the vault. */
export function LinkHandler(): null {
  const openLink = useLinkOpener();
  const { linkSource } = useServices().adapters;

  useEffect(() => linkSource.subscribe(openLink), [linkSource, openLink]);

  return null;
}
