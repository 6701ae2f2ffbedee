const MESSAGES = {
  no_samples: 'This ride has no recorded seconds, so there is nothing to export.',
  bad_date: 'This ride is dated outside the years 1970 to 9998, so it cannot be exported.',
  fit_date: 'A FIT file only holds dates from July 1998 to 2125. Export this ride as TCX.',
  fit_span: 'With its pauses, this ride lasts over the 49 days that FIT holds. Export it as TCX.',
  fit_laps: 'This ride has more than the 4,096 laps that FIT holds. Export it as TCX.',
} as const;

type ExportProblem = keyof typeof MESSAGES;

/** Something that no file of the wanted kind can hold. Trying again will not help. */
export class ExportError extends Error {
  override name = 'ExportError';
  readonly problem: ExportProblem;

  constructor(problem: ExportProblem) {
    super(MESSAGES[problem]);
    this.problem = problem;
  }
}
