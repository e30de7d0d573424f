import type { join as english } from '@/locales/en/join';

export const join: typeof english = {
  title: 'Unirse a un evento',
  codeTitle: '¿Tienes una invitación?',
  codeMessage:
    'Escribe su código, o pega el enlace o el mensaje entero. No necesitas una cuenta.',
  codeLabel: 'Código o enlace de la invitación',
  codePlaceholder: 'A2B 3C4 D5E',
  codeInvalid:
    'Un código tiene 9 letras y cifras, y nunca 0, O, 1, I ni L. Compáralo con la invitación.',
  findEvent: 'Buscar el evento',
  otherCode: 'Usar otro código',
  nameLabel: '¿Cómo quieres que te llamemos?',
  namePlaceholder: 'Tu nombre',
  nicknamePlaceholder: 'Tu apodo',
  isNickname: 'Es un apodo',
  eventNickname: 'Apodo para este evento',
  seenByGuests: 'Lo verán los administradores y, si vas, los demás invitados.',
  seenByAdministrators: 'Solo los administradores verán este nombre.',
  replies: {
    yes: 'Me apunto',
    unknown: 'No lo sé',
    no: 'No voy',
    waiting: 'Entrar en la lista de espera',
  },
  pricedReply: '{{label}} · {{price}}',
  follow: 'Unirme sin plaza',
  signIn: '¿Tienes cuenta? Inicia sesión',
  claim: {
    party_zero: 'Para {{name}}',
    party_one: 'Para {{name}} y {{count}} acompañante',
    party_other: 'Para {{name}} y {{count}} acompañantes',
    message:
      'Acepta solo si eres tú. El enlace sirve una vez y guarda tus respuestas y pagos.',
    mergeMessage:
      'Ya estás en este evento. Al aceptar, esta invitación se une a la tuya y se conservan sus pagos.',
    submit: 'Aceptar la invitación',
    failedTitle: 'No se ha podido abrir el enlace',
  },
  scan: {
    title: 'Escanear un código QR',
    subtitle: 'De una tarjeta o de otro móvil',
    instruction: 'Apunta con la cámara al código QR de la invitación.',
    foreignCode: 'Ese código QR no es una invitación de Brindalo.',
    typeCode: 'Escribir el código',
    deniedTitle: 'La cámara está desactivada',
    deniedMessage:
      'Permite que Brindalo use la cámara o escribe el código aquí abajo.',
    blockedMessage:
      'Permite la cámara para Brindalo en Ajustes o escribe el código aquí abajo.',
    unavailableMessage:
      'No se ha podido iniciar la cámara. Escribe el código aquí abajo.',
    openSettings: 'Abrir Ajustes',
    retry: 'Probar la cámara de nuevo',
  },
};
