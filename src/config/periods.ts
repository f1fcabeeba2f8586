/** The periods that Explore filters by and My area summarises, in days. */
export const PERIOD_OPTIONS = [7, 30, 90].map(days => ({
  value: days,
  label: `${days} days`,
}));
