export interface SystemSettings {
  openAppSettings: () => Promise<void>;
  openSecuritySettings: () => Promise<void>;
  /** Null where the setting does not exist: iOS, and Android before 12. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
