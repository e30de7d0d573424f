import type { help as english } from '@/locales/en/help';

export const help: typeof english = {
  title: 'Ayuda',
  groups: { guests: 'Si vas a un evento', organizers: 'Si lo organizas' },
  topics: {
    join: {
      title: '¿Cómo me uno?',
      body: 'Abre el enlace de la invitación, escanea su QR o escribe su código de 9 caracteres. No necesitas cuenta.',
    },
    pay: {
      title: '¿Cómo pago?',
      body: 'Paga como se indica en Mis pagos y márcalo como pagado. Un administrador lo valida. El dinero nunca pasa por Brindalo.',
    },
    answers: {
      title: '¿Puedo cambiar una respuesta?',
      body: 'Sí, las tuyas y las de tus acompañantes, hasta que acabe su plazo. Después, pídeselo a un administrador.',
    },
    offline: {
      title: '¿Y si no tengo conexión?',
      body: 'Las respuestas y los pagos marcados esperan en tu dispositivo y se envían al recuperarla. Una plaza limitada solo es tuya cuando se confirma.',
    },
    recovery: {
      title: 'He cambiado o perdido el móvil',
      body: 'Si vinculaste una cuenta, inicia sesión. Si no, pide a un administrador un enlace personal: te devuelve tu grupo en ese evento.',
    },
    guests: {
      title: 'Hay invitados que no usarán la app',
      body: 'Añádelos desde el panel, uno a uno o pegando una lista. Puedes responder y anotar pagos por ellos.',
    },
    debts: {
      title: '¿Quién debe dinero?',
      body: 'Lo ves de un vistazo en el Resumen del panel. Puedes recordárselo solo a esas personas, una vez al día.',
    },
    administrators: {
      title: '¿Puede ayudarme alguien?',
      body: 'Nombra administrador a un invitado en los ajustes del evento. Podrá hacer lo mismo que tú, salvo quitarte o eliminar el evento.',
    },
    code: {
      title: 'El código ha llegado a quien no debía',
      body: 'En los ajustes del evento, cierra las inscripciones o cambia el código. Quienes ya se unieron se quedan.',
    },
  },
};
