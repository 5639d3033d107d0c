export interface Haptics {
  playImpact: () => void;
  playNotification: (outcome: 'success' | 'error') => void;
}
