/** The database cannot be opened, for a reason that has its own startup screen. */
export class StartupError extends Error {
  /** @param {'insecure_context' | 'other_tab'} status */
  constructor(status) {
    super(`The database cannot be opened: ${status}`);
    this.name = 'StartupError';
    this.status = status;
  }
}
