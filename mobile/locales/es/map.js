export const map = {
  map: {
    label: 'Mapa',
    route: 'Ruta',
    openInMaps: 'Abrir en mapas',
    to: { pickup: 'Hacia el local', handover: 'Hacia el cliente' },
    arrival: 'Llegada: %{time}',
  },
};
