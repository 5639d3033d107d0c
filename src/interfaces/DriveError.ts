/** `unreachable` covers a drive that is offline and one that refuses the call. */
export const DRIVE_FAILURES = ['unreachable', 'accessLost', 'full'] as const;

export type DriveFailure = (typeof DRIVE_FAILURES)[number];

export class DriveError extends Error {
  readonly failure: DriveFailure;

  constructor(failure: DriveFailure, cause?: unknown) {
    super(`The drive call ended with failure ${failure}`, { cause });
    this.failure = failure;
  }
}
