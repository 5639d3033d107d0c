export interface ScreenProtection {
  /** Blocks or allows screenshots, recordings and the app-switcher preview. */
  setProtectionEnabled: (isEnabled: boolean) => Promise<void>;
}
