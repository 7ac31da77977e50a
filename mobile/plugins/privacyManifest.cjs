/** The APIs that Apple wants a reason for, and that React Native or a linked module calls. */
const API_REASONS = {
  // The app's own files.
  FileTimestamp: 'C617.1',
  // The app's own settings.
  UserDefaults: 'CA92.1',
  // Measuring time that has passed.
  SystemBootTime: '35F9.1',
  // Checking for room before a write.
  DiskSpace: 'E174.1',
};

const collected = (type, { linkedToCourier }) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linkedToCourier,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

exports.privacyManifest = ({ hasFirebase }) => ({
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
  NSPrivacyCollectedDataTypes: [
    collected('PreciseLocation', { linkedToCourier: true }),
    collected('UserID', { linkedToCourier: true }),
    // A random id for each install, by which the server knows the duty phone.
    collected('DeviceID', { linkedToCourier: true }),
    // Problem reports.
    collected('OtherUserContent', { linkedToCourier: true }),
    // Steps, and hours of presence.
    collected('OtherUsageData', { linkedToCourier: true }),
    ...(hasFirebase ? [collected('CrashData', { linkedToCourier: false })] : []),
  ],
});
