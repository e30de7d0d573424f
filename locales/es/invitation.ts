import type { invitation as english } from '@/locales/en/invitation';

export const invitation: typeof english = {
  title: 'Tu invitación',
  invitedBy: '{{hostName}} te invita',
  price: '{{amount}} por persona',
  dressCode: 'Código de vestimenta: {{summary}}',
  phases: {
    open: 'Activo',
    closed: 'Cerrado',
    over: 'Finalizado',
    cancelled: 'Cancelado',
  },
  states: {
    full: {
      title: 'No quedan plazas',
      message:
        'Las que se liberen irán a la lista de espera, por orden. No pagas hasta tener la tuya.',
    },
    repliesClosed: {
      title: 'El plazo para responder ha terminado',
      message:
        'Aún puedes seguir el evento. Pregunta a quien lo organiza si hay sitio para ti.',
    },
    joiningClosed: {
      title: 'Ya no es posible unirse',
      message:
        'Este evento no admite más invitados. Pide un enlace personal a quien lo organiza.',
    },
    over: {
      title: 'Este evento ha terminado',
      message: 'Aún puedes unirte para ver los detalles.',
    },
    cancelled: {
      title: 'Este evento está cancelado',
      message:
        'Guarda la invitación: volverá a funcionar si el evento se reactiva.',
    },
  },
};
