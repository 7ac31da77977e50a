export const duty = {
  duty: {
    title: 'On duty',
    body: 'Your position finds orders and tells guests when you will arrive.',
    otherPhone: "This phone isn't on duty",
    useThisPhone: 'Use this phone',
    limit: 'Presence went off after %{hours} hours',
    limitHint: 'If you stopped earlier, tell dispatch when.',
  },
  tracking: {
    running: 'On duty, your position is used with the screen off too.',
    unsupported: 'In a browser, your position is used only while this tab is in view.',
    denied: {
      title: 'Location needed',
      lost: 'Without it you see no offers, and guests can’t follow your progress between steps.',
    },
    approximate: {
      title: 'Precise location needed',
      lost: 'Distances are only estimates, guests’ times ignore your position, and with the screen off news may come late.',
    },
    gap: {
      title: 'Location stopped for %{time}',
      lost: 'You may have missed news. On duty, don’t close the app, and lift its battery limits in system settings.',
    },
    failed: {
      title: 'Keep the app open',
      lost: 'Location can’t run in the background. Check that it is on. With the screen off you hear of no orders, unsent steps wait, and guests get no position.',
    },
  },
};
