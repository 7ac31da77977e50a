export const map = {
  map: {
    label: 'Map',
    route: 'Route',
    openInMaps: 'Open in maps',
    to: { pickup: 'To the venue', handover: 'To the guest' },
    arrival: 'Arrive at %{time}',
  },
};
