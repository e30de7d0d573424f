import type { notices as english } from '@/locales/en/notices';

export const notices: typeof english = {
  title: 'Avisos',
  unread: 'Nuevo',
  unreadCount_one: '{{count}} aviso nuevo',
  unreadCount_other: '{{count}} avisos nuevos',
  markRead: 'Marcar como leído',
  seeAll: 'Ver todos',
  author: {
    self: 'enviado por ti',
    named: 'de {{name}}',
    unknown: 'un administrador',
  },
  emptyTitle: 'Estás al día',
  emptyMessage:
    'Cuando cambie la fecha, el lugar, el menú o el código de vestimenta, o te envíen un mensaje, lo verás aquí.',
  emptyAction: 'Ver mis eventos',
  channelName: 'Avisos y recordatorios de eventos',
  reminders: {
    answer: 'Te quedan preguntas por responder. El plazo acaba {{deadline}}.',
    payment: 'Tienes un pago de {{amount}} que vence {{deadline}}.',
  },
};
