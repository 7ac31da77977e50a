function accessOf({ status, canAskAgain, ios, android }) {
  // Not `granted`, which stays true on Android when notifications are switched off in its settings.
  if (status !== 'granted') return canAskAgain ? 'askable' : 'refused';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** Turns Expo's answer about a permission into granted, approximate, askable or refused. */
export const permissionAccess = (answer) => answer.then(accessOf, () => 'refused');
