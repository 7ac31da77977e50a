/** The guest's page in each language. A state has a `title` and a `detail`, and a stage also its `step`. */
export const WORDS = {
  en: {
    states: {
      available: { title: 'Finding a courier', detail: 'This page updates by itself as your order moves.' },
      accepted: {
        step: 'Courier assigned',
        title: 'A courier has your order',
        detail: 'They will collect it and bring it to you.',
      },
      at_venue: {
        step: 'Collecting',
        title: 'Your order is being collected',
        detail: 'The courier has reached the venue.',
      },
      picked_up: {
        step: 'On the way',
        title: 'On the way to you',
        detail: 'The courier has picked your order up.',
      },
      at_guest: {
        step: 'At your address',
        title: 'Your courier has arrived',
        detail: 'Match the order code at the door.',
      },
      delivered: { step: 'Delivered', title: 'Delivered', detail: 'Thank you for your order.' },
      cancelled: { step: 'Cancelled', title: 'Order cancelled', detail: 'This order will not be delivered.' },
      waiting_for_venue: { title: 'Waiting for the venue', detail: 'Your order is not ready yet.' },
      guest_unreachable: {
        title: "Your courier can't reach you",
        detail: 'They are at your door. Please go and meet them, and check your phone.',
      },
      finding_new_courier: {
        title: 'Finding a new courier',
        detail: 'Your order still stands. Sorry for the delay.',
      },
      courier_left: {
        title: 'Your courier has been to your address',
        detail: 'They have moved on, and your order is not marked as delivered.',
      },
      expired: {
        title: 'This link does not work',
        detail: 'Check that it is complete. A link lasts until a day after its order ends.',
      },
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
      available: {
        title: 'Buscando repartidor',
        detail: 'Esta página se actualiza sola con cada paso de tu pedido.',
      },
      accepted: {
        step: 'Repartidor asignado',
        title: 'Tu pedido ya tiene repartidor',
        detail: 'Lo recogerá y te lo llevará.',
      },
      at_venue: {
        step: 'Recogiendo',
        title: 'Recogiendo tu pedido',
        detail: 'El repartidor ha llegado al local.',
      },
      picked_up: {
        step: 'En camino',
        title: 'Tu pedido va en camino',
        detail: 'El repartidor ya lo ha recogido.',
      },
      at_guest: {
        step: 'En tu dirección',
        title: 'Tu repartidor ha llegado',
        detail: 'Comprueba el código del pedido en la puerta.',
      },
      delivered: { step: 'Entregado', title: 'Entregado', detail: 'Gracias por tu pedido.' },
      cancelled: { step: 'Cancelado', title: 'Pedido cancelado', detail: 'Este pedido no se entregará.' },
      waiting_for_venue: { title: 'Esperando al local', detail: 'Tu pedido aún no está listo.' },
      guest_unreachable: {
        title: 'Tu repartidor no te localiza',
        detail: 'Está en tu puerta. Sal a recibirlo y revisa tu teléfono.',
      },
      finding_new_courier: {
        title: 'Buscando otro repartidor',
        detail: 'Tu pedido sigue en pie. Disculpa el retraso.',
      },
      courier_left: {
        title: 'Tu repartidor pasó por tu dirección',
        detail: 'Ya se ha ido, y el pedido no figura como entregado.',
      },
      expired: {
        title: 'Este enlace no funciona',
        detail: 'Comprueba que esté completo. Caduca un día después de terminar el pedido.',
      },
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
  const wanted = header.split(',').map((entry) => ({
    language: entry
      .trim()
      .toLowerCase()
      .split(/[-;\s]/)[0],
    weight: Number(/;\s*q=([\d.]+)/i.exec(entry)?.[1] ?? 1),
  }));
  const ours = wanted.filter(({ language, weight }) => Object.hasOwn(WORDS, language) && weight > 0);
  return ours.sort((a, b) => b.weight - a.weight)[0]?.language ?? 'en';
}
