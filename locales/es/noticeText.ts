import type { noticeText as english } from '@/locales/en/noticeText';

export const noticeText: typeof english = {
  titles: {
    message: 'Nuevo mensaje',
    severalChanges: 'Hay cambios en el evento',
    time: 'Ha cambiado la fecha o la hora',
    venue: 'Ha cambiado el lugar',
    menu: 'Ha cambiado el menú',
    dressCode: 'Ha cambiado el código de vestimenta',
    paymentInstructions: 'Ha cambiado «Cómo pagar»',
    fullNameRequest: 'Los administradores piden tu nombre completo',
    cancelled: 'El evento se ha cancelado',
    reactivated: 'El evento sigue adelante',
    chooseAgain: 'Vuelve a elegir',
    priceChanged: 'Ha cambiado un precio',
    paymentRejected: 'No se ha aceptado tu pago de {{amount}}',
    accountDeleted: 'Un invitado ha eliminado su cuenta',
  },
  topics: {
    time: 'Cuándo',
    venue: 'Dónde',
    menu: 'Menú',
    total: 'Total de tu grupo',
  },
  transition: {
    changed: '{{topic}}: {{before}} → {{after}}',
    added: '{{topic}}: {{after}} (novedad)',
    removed: '{{topic}}: {{before}} (se ha quitado)',
    updated: '{{topic}}: se ha actualizado',
  },
  menuTypes: { pdf: 'un PDF', link: 'un enlace' },
  paymentInstructions: 'Revisa los datos de pago antes de pagar.',
  fullNameRequest:
    'Tú decides si los administradores ven tu nombre completo. Su motivo: {{reason}}',
  reminder: {
    answer: 'Recordatorio: faltan tus respuestas',
    payment: 'Recordatorio: tienes un pago pendiente',
  },
  placeGranted: {
    title: 'Ha quedado una plaza libre para ti',
    companion: 'Ha quedado una plaza libre para {{name}}',
    event: 'Se acabó la espera: la asistencia está confirmada.',
    option: 'Se acabó la espera para «{{label}}».',
  },
  chooseAgain: 'Tu elección para «{{prompt}}» ya no está disponible.',
  roleChanged: {
    organizer: 'Ahora organizas este evento',
    admin: 'Ahora administras este evento',
    guest: 'Ya no administras este evento',
  },
  accountDeleted:
    'Sus pagos validados, {{amount}} en total, ya no cuentan en los totales.',
};
