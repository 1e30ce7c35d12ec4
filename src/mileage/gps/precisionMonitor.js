const MIN_COARSE_ACCURACY_METERS = 500;
const MIN_COARSE_DURATION_MS = 10000;

/**
 * Infers approximate-only access from the accuracy of fixes, because iOS
 * reports 'granted' when Precise Location is off.
 */
export const createPrecisionMonitor = () => {
  let coarseSince = null;
  // Coarse fixes that follow a precise one are poor reception, not a setting.
  let hasPreciseFix = false;

  return {
    addAccuracy: (accuracy, now) => {
      if (accuracy >= MIN_COARSE_ACCURACY_METERS) {
        coarseSince = coarseSince ?? now;
      } else if (accuracy > 0) {
        coarseSince = null;
        hasPreciseFix = true;
      }
    },
    /** Call when the rider may have changed the setting. */
    clearPreciseFix: () => {
      hasPreciseFix = false;
    },
    isApproximate: now =>
      !hasPreciseFix &&
      coarseSince !== null &&
      now - coarseSince >= MIN_COARSE_DURATION_MS,
  };
};
