export const SAMPLE_PASSPHRASE = 'tuckbox sample passphrase';
