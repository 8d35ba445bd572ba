/** A failure that the user can correct. The CLI prints only its message. */
export class ReplayError extends Error {}
