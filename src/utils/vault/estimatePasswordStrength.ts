import type { Score, ZxcvbnFactory } from '@zxcvbn-ts/core';

// Matching time grows faster than linearly with length, and the score saturates well before this.
const MAX_ESTIMATED_LENGTH = 48;

let estimator: ZxcvbnFactory | undefined;

/* eslint-disable @typescript-eslint/no-require-imports -- Defers the dictionary to first use. */
function createEstimator(): ZxcvbnFactory {
  const core: typeof import('@zxcvbn-ts/core') = require('@zxcvbn-ts/core');
  const common: typeof import('@zxcvbn-ts/language-common') = require('@zxcvbn-ts/language-common');
  return new core.ZxcvbnFactory({ dictionary: common.dictionary, graphs: common.adjacencyGraphs });
}
/* eslint-enable @typescript-eslint/no-require-imports */

/** Returns zxcvbn's score, from 0 (guessable) to 4 (strong). */
export function estimatePasswordStrength(password: string): Score {
  estimator ??= createEstimator();
  return estimator.check(password.slice(0, MAX_ESTIMATED_LENGTH)).score;
}
