/** Rejection handler for a native call whose failure needs no recovery. */
export const ignoreError = () => {};
