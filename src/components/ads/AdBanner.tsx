import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAdStatus } from '@/hooks/ads/useAdStatus';
import { useStoreState } from '@/hooks/useStoreState';
import type { AdSlot } from '@/interfaces/AdSlot';
import { useServices } from '@/providers/ServicesContext';

// The active tab's disc extends 16 dp above the tab bar.
const TAB_DISC_CLEARANCE = 28;

/** The last child of a tab's `Screen`. It takes no space unless an ad has loaded. */
export function AdBanner(): ReactNode {
  const { adapters, upgrade, vault } = useServices();
  const isFocused = useIsFocused();
  const isVaultUnlocked = useStoreState(vault.store, (state) => state.isUnlocked);
  // After a reinstallation only the first check reveals a purchase, so ads wait for it.
  const isFreeUser = useStoreState(
    upgrade.store,
    (state) => state.checkStatus !== null && state.entitlements.length === 0,
  );
  if (!adapters.adSlot || !isFocused || isVaultUnlocked || !isFreeUser) return null;
  return <AdContainer adSlot={adapters.adSlot} />;
}

interface AdContainerProps {
  adSlot: AdSlot;
}

function AdContainer({ adSlot }: AdContainerProps): ReactNode {
  const status = useAdStatus(adSlot);
  if (status === 'failed') return null;
  return (
    <View aria-hidden={status === 'loading'} style={[styles.container, styles[status]]}>
      <adSlot.Banner />
    </View>
  );
}

const styles = StyleSheet.create({
  // No horizontal padding: a standard 320 dp banner must fit a 320 dp screen.
  container: { alignItems: 'center', overflow: 'hidden' },
  loading: { height: 0 },
  loaded: { paddingTop: SPACING.sm, paddingBottom: TAB_DISC_CLEARANCE },
});
