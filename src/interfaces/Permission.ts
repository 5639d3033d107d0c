/** `blocked` means that only the system settings can grant the permission. */
export type Permission = 'granted' | 'requestable' | 'blocked';
