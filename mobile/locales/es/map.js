export const map = {
  map: {
    label: 'Mapa',
    route: 'Ruta',
    openInMaps: 'Abrir en mapas',
    to: { pickup: 'Hacia el local', handover: 'Hacia el cliente' },
    laterStop: 'Directo a la parada %{number}',
    recentre: 'Centrar el mapa',
    offDuty: 'Fuera de servicio no se usa tu posición.',
    arrival: 'Llegada: %{time}',
  },
};
