/** Crashlytics has no web build. */
export const crashReports = { record: (error) => console.error(error) };
