export const map = {
  map: {
    label: 'Map',
    route: 'Route',
    openInMaps: 'Open in maps',
    to: { pickup: 'To the venue', handover: 'To the guest' },
    laterStop: 'Straight to stop %{number}',
    recentre: 'Recentre the map',
    offDuty: 'Off duty, your position isn’t used.',
    arrival: 'Arrive at %{time}',
  },
};
