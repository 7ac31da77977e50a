export const WARNING_SECONDS = 5 * 60;

/** Whole seconds left, rounded up and never more than the allowance. Negative when overdue. */
export function secondsLeft({ deadlineAt, allowanceMinutes }, now) {
  // Adding zero turns −0 into 0.
  return Math.min(Math.ceil((Date.parse(deadlineAt) - now) / 1000), allowanceMinutes * 60) + 0;
}

export function countdownUrgency(seconds) {
  if (seconds < 0) return 'overdue';
  return seconds < WARNING_SECONDS ? 'soon' : 'normal';
}

const twoDigits = (number) => String(number).padStart(2, '0');

export function formatCountdown(seconds) {
  const size = Math.abs(seconds);
  const sign = seconds < 0 ? '−' : '';
  const minutes = Math.floor(size / 60);
  return `${sign}${twoDigits(minutes)}:${twoDigits(size % 60)}`;
}
