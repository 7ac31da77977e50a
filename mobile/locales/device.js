/** What the app says about permissions and in notifications. */
export const device = {
  en: {
    notification: {
      offered: 'A new order is available',
      assigned: 'Order %{code} is assigned to you',
      cancelled: 'Order %{code} was cancelled by dispatch',
      deadline: '5 minutes left for order %{code}',
    },
  },
  es: {
    notification: {
      offered: 'Hay un pedido nuevo disponible',
      assigned: 'Te han asignado el pedido %{code}',
      cancelled: 'La central canceló el pedido %{code}',
      deadline: 'Quedan 5 minutos para el pedido %{code}',
    },
  },
};
