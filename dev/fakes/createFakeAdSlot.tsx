import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/theme';
import type { AdSlot } from '@/interfaces/AdSlot';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SLOW_LOAD_DURATION_MS = 8000;

interface FakeAdSlotState {
  /** `slow` fills after SLOW_LOAD_DURATION_MS. */
  loadResponse: 'fill' | 'fail' | 'slow';
  loadCount: number;
}

export interface FakeAdSlot extends AdSlot {
  store: StoreApi<FakeAdSlotState>;
  emitFailure: () => void;
}

export function createFakeAdSlot(): FakeAdSlot {
  const store = createStore<FakeAdSlotState>(() => ({ loadResponse: 'fill', loadCount: 0 }));
  const failureListeners = new Set<() => void>();
  return {
    store,
    Banner: PlaceholderBanner,
    async load() {
      const { loadResponse, loadCount } = store.getState();
      store.setState({ loadCount: loadCount + 1 });
      if (loadResponse === 'fail') throw new Error('load failed: loadResponse is "fail"');
      if (loadResponse === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_LOAD_DURATION_MS));
      }
    },
    onFail(listener) {
      failureListeners.add(listener);
      return () => void failureListeners.delete(listener);
    },
    emitFailure: () => failureListeners.forEach((listener) => listener()),
  };
}

function PlaceholderBanner(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Advertisement" style={styles.banner}>
      <AppText variant="small" color="textSecondary">
        Ad
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 50,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.divider,
  },
}));
