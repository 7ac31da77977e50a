/** The guest's page in each language. A state is its title and its detail. */
export const WORDS = {
  en: {
    states: {
      available: ['Finding a courier', 'This page updates by itself as your order moves.'],
      accepted: ['A courier has your order', 'They will collect it and bring it to you.'],
      at_venue: ['Your order is being collected', 'The courier has reached the venue.'],
      picked_up: ['On the way to you', 'The courier has picked your order up.'],
      at_guest: ['Your courier has arrived', 'Match the order code at the door.'],
      delivered: ['Delivered', 'Thank you for your order.'],
      cancelled: ['Order cancelled', 'This order will not be delivered.'],
      waiting_for_venue: ['Waiting for the venue', 'Your order is not ready yet.'],
      guest_unreachable: [
        "Your courier can't reach you",
        'They are at your door. Please go and meet them, and check your phone.',
      ],
      finding_new_courier: ['Finding a new courier', 'Your order still stands. Sorry for the delay.'],
      courier_left: [
        'Your courier has been to your address',
        'They have moved on, and your order is not marked as delivered.',
      ],
      expired: [
        'This link does not work',
        'Check that it is complete. A link lasts until a day after its order ends.',
      ],
    },
    steps: {
      accepted: 'Courier assigned',
      at_venue: 'Collecting',
      picked_up: 'On the way',
      at_guest: 'At your address',
      delivered: 'Delivered',
      cancelled: 'Cancelled',
    },
    yourOrder: 'Your order',
    noScript: 'Turn on JavaScript to follow your order.',
    arrival: 'Estimated arrival',
    inMinutes: 'in {} min',
    withinMinutes: 'within {} min',
    anyMinute: 'any minute',
    late: 'Running late. Sorry for the wait.',
    noNews: 'No news from your courier since {}. They may have no signal.',
    oneBefore: 'The courier has 1 other delivery before yours.',
    manyBefore: 'The courier has {} other deliveries before yours.',
    progress: 'Progress',
    call: 'Call dispatch',
    updated: 'Last updated {}',
    reconnecting: 'Reconnecting. This may be out of date.',
  },
  es: {
    states: {
      available: ['Buscando repartidor', 'Esta página se actualiza sola con cada paso de tu pedido.'],
      accepted: ['Tu pedido ya tiene repartidor', 'Lo recogerá y te lo llevará.'],
      at_venue: ['Recogiendo tu pedido', 'El repartidor ha llegado al local.'],
      picked_up: ['Tu pedido va en camino', 'El repartidor ya lo ha recogido.'],
      at_guest: ['Tu repartidor ha llegado', 'Comprueba el código del pedido en la puerta.'],
      delivered: ['Entregado', 'Gracias por tu pedido.'],
      cancelled: ['Pedido cancelado', 'Este pedido no se entregará.'],
      waiting_for_venue: ['Esperando al local', 'Tu pedido aún no está listo.'],
      guest_unreachable: [
        'Tu repartidor no te localiza',
        'Está en tu puerta. Sal a recibirlo y revisa tu teléfono.',
      ],
      finding_new_courier: ['Buscando otro repartidor', 'Tu pedido sigue en pie. Disculpa el retraso.'],
      courier_left: [
        'Tu repartidor pasó por tu dirección',
        'Ya se ha ido, y el pedido no figura como entregado.',
      ],
      expired: [
        'Este enlace no funciona',
        'Comprueba que esté completo. Caduca un día después de terminar el pedido.',
      ],
    },
    steps: {
      accepted: 'Repartidor asignado',
      at_venue: 'Recogiendo',
      picked_up: 'En camino',
      at_guest: 'En tu dirección',
      delivered: 'Entregado',
      cancelled: 'Cancelado',
    },
    yourOrder: 'Tu pedido',
    noScript: 'Activa JavaScript para seguir tu pedido.',
    arrival: 'Llegada estimada',
    inMinutes: 'en {} min',
    withinMinutes: 'en menos de {} min',
    anyMinute: 'en cualquier momento',
    late: 'Va con retraso. Disculpa la espera.',
    noNews: 'Sin noticias de tu repartidor (último contacto: {}). Puede que no tenga cobertura.',
    oneBefore: 'El repartidor tiene 1 entrega antes de la tuya.',
    manyBefore: 'El repartidor tiene {} entregas antes de la tuya.',
    progress: 'Progreso',
    call: 'Llamar a la central',
    updated: 'Última actualización: {}',
    reconnecting: 'Reconectando. Puede que esto no esté al día.',
  },
};

/** The language that an Accept-Language header likes best among ours, or English. */
export function chooseLanguage(header = '') {
  const weightOf = (entry) => Number(/;q=([\d.]+)/.exec(entry)?.[1] ?? 1);
  const entries = header.toLowerCase().replace(/\s/g, '').split(',');
  const wanted = entries.filter(weightOf).sort((a, b) => weightOf(b) - weightOf(a));
  return wanted.map((entry) => entry.split(/[-;]/)[0]).find((code) => Object.hasOwn(WORDS, code)) ?? 'en';
}
