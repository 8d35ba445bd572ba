/** A failure that the user can correct. The CLI prints only its message. */
export class ReplayError extends Error {}

/** A failed calibration. `report` holds the readings, and no session. */
export class CalibrationError extends ReplayError {
  constructor(message, report) {
    super(message);
    this.report = report;
  }
}
