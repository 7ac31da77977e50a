export const duty = {
  duty: {
    title: 'En servicio',
    body: 'Tu posición sirve para encontrar pedidos y avisar a los clientes de cuándo llegas.',
    otherPhone: 'No es el teléfono de servicio',
    useThisPhone: 'Usar este teléfono',
    limit: 'La presencia se desactivó tras %{hours} horas',
    limitHint: 'Si terminaste antes, di a la central cuándo.',
  },
  tracking: {
    running: 'En servicio, tu posición se usa también con la pantalla apagada.',
    unsupported: 'En un navegador, tu posición solo se usa mientras esta pestaña está a la vista.',
    denied: {
      title: 'Se necesita la ubicación',
      lost: 'Sin ella no ves ofertas y los clientes no pueden seguir tu avance entre pasos.',
    },
    approximate: {
      title: 'Se necesita la ubicación precisa',
      lost: 'Las distancias son solo estimaciones, las horas de los clientes no cuentan con tu posición y, con la pantalla apagada, los avisos pueden llegar tarde.',
    },
    gap: {
      title: 'La ubicación se detuvo %{time}',
      lost: 'Puede que te hayas perdido avisos. En servicio, no cierres la app y quita sus límites de batería en los ajustes del sistema.',
    },
    failed: {
      title: 'Mantén la app abierta',
      lost: 'La ubicación no puede funcionar en segundo plano. Comprueba que está activada. Con la pantalla apagada no te enteras de los pedidos, los pasos sin enviar esperan y los clientes no reciben tu posición.',
    },
  },
};
