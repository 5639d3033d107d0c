import type { Colors } from '@/constants/theme';
import type { WidgetMetrics } from '@/interfaces/WidgetHost';

/** Passed as a prop, because widget components cannot read a React context. */
export interface WidgetTheme {
  colors: Colors;
  metrics: WidgetMetrics;
}
