// Optimising the embedded engine's WebAssembly costs seconds, which a server that lives
// for one test file never wins back.
export const QUICK_START = '--liftoff-only';
