/** What the app says about permissions and in notifications. */
export const device = {
  en: {
    notification: {
      offered: 'A new order is available at %{venue}',
      assigned: 'Order %{code} is assigned to you',
      corrected: 'Dispatch changed order %{code}',
      cancelled: 'Order %{code} was cancelled by dispatch',
      deadline: 'Order %{code} is due at %{time}',
      blocked: 'New orders ring only while the app is open.',
      silence: 'Turn that sound off too',
    },
    channel: { offers: 'Offers', ownOrders: 'My orders' },
    duty: { title: 'On duty', body: 'Your position finds orders and tells guests when you will arrive.' },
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
      failed: {
        title: 'Keep the app open',
        lost: 'Location can’t run in the background. Check that it is on. With the screen off you hear of no orders, unsent steps wait, and guests get no position.',
      },
    },
  },
  es: {
    notification: {
      offered: 'Hay un pedido nuevo disponible en %{venue}',
      assigned: 'Te han asignado el pedido %{code}',
      corrected: 'La central cambió el pedido %{code}',
      cancelled: 'La central canceló el pedido %{code}',
      deadline: 'Hora límite del pedido %{code}: %{time}',
      blocked: 'Los pedidos nuevos solo suenan con la app abierta.',
      silence: 'Quitar también ese sonido',
    },
    channel: { offers: 'Ofertas', ownOrders: 'Mis pedidos' },
    duty: {
      title: 'En servicio',
      body: 'Tu posición sirve para encontrar pedidos y avisar a los clientes de cuándo llegas.',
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
      failed: {
        title: 'Mantén la app abierta',
        lost: 'La ubicación no puede funcionar en segundo plano. Comprueba que está activada. Con la pantalla apagada no te enteras de los pedidos, los pasos sin enviar esperan y los clientes no reciben tu posición.',
      },
    },
  },
};
