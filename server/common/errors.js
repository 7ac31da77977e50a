/** A refusal that the caller is told about. `extra` joins the reply's `{code, message}`. */
export class ApiError extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

/** A fault that the operator can mend. The program prints its message as one line and stops. */
export class SetupError extends Error {}

const CONFLICTS = {
  already_taken: 'Order already taken',
  order_limit: 'The courier already holds the most orders allowed',
  pay_cut: 'The order now pays less than the courier saw',
  door_moved: "The guest's pin is no longer where the courier saw it",
  too_early: 'An assignment can be confirmed from an hour before the order is ready',
  presence_off: 'Presence is off',
  cancelled: 'Order cancelled by dispatch',
  wrong_step: "That step doesn't follow the order's present status",
  pickup_incomplete: 'The pickup check is incomplete and no report is attached',
  active_orders: 'Finish active deliveries first',
  report_closed: "Reports can't be changed once the order is delivered",
  replaced: 'The order has been reissued. Use its replacedBy',
  stale: 'The order has changed since that version. Read it again',
  duplicate: 'That id is already in use',
};

export const CONFLICT_CODES = Object.keys(CONFLICTS);

export const conflict = (code, { message = CONFLICTS[code], ...extra } = {}) =>
  new ApiError(409, code, message, extra);
export const invalid = (field, problem) => new ApiError(400, 'invalid', `${field}: ${problem}`, { field });
export const unauthorized = (message = 'Sign in again') => new ApiError(401, 'unauthorized', message);
export const notFound = (what) => new ApiError(404, 'not_found', `No such ${what}`);
export const rateLimited = (retryAfter) =>
  new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${retryAfter} seconds`, { retryAfter });
export const unavailable = () => new ApiError(503, 'unavailable', "The service can't answer now. Try again");
