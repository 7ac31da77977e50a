export * from './useAccount';
export * from './usePreferences';
export * from './usePresence';
export * from './useSignIn';
