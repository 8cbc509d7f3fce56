/** A refusal that the command line prints as one sentence, without a stack. */
export class StartupError extends Error {}
