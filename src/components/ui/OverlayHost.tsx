import { createContext, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { OverlayLayerView } from './OverlayLayerView';

interface OverlayLayer {
  content: ReactNode;
  isVisible: boolean;
}

/** Layers by id, bottom first. */
type OverlayStore = StoreApi<Map<string, OverlayLayer>>;

const OverlayStoreContext = createContext<OverlayStore | null>(null);

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws sheets and dialogs above `children`, in the same native window. React Native's Modal has
 * a window of its own, which covers toasts and is outside the vault's screen-capture protection.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  const [store] = useState<OverlayStore>(() => createStore(() => new Map()));
  const layers = [...useStore(store)];
  const topLayerId = layers.findLast(([, layer]) => layer.isVisible)?.[0];
  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={topLayerId !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {layers.map(([id, { content, isVisible }]) => (
        <OverlayLayerView key={id} isVisible={isVisible} isTopLayer={id === topLayerId}>
          {content}
        </OverlayLayerView>
      ))}
    </OverlayStoreContext>
  );
}

interface OverlayPortalProps {
  isVisible: boolean;
  children: ReactNode;
}

/** Renders `children` in the OverlayHost. They receive the host's contexts, not the caller's. */
export function OverlayPortal({ isVisible, children }: OverlayPortalProps): null {
  const id = useId();
  const store = use(OverlayStoreContext);
  if (!store) throw new Error('OverlayPortal requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    store.setState((layers) => new Map(layers).set(id, { content: children, isVisible }), true);
  }, [store, id, children, isVisible]);

  useLayoutEffect(
    () => () =>
      store.setState((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)), true),
    [store, id],
  );

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
