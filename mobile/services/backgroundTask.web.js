/** A closed tab runs nothing. Its outbox goes out when the app is next opened. */
export function runInBackground() {}
