import type { refusals as english } from '@/locales/en/refusals';

export const refusals: typeof english = {
  network:
    'Para esto necesitas conexión. No se ha perdido nada: inténtalo cuando vuelvas a tenerla.',
  busy: 'Brindalo está saturado ahora mismo. Inténtalo en un momento.',
  serverFault: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
  signInRequired: 'Tu sesión ha terminado. Vuelve a iniciarla para continuar.',
  notMember: 'Ya no formas parte de este evento.',
  notAdministrator: 'Solo puede hacerlo un administrador.',
  notOrganizer: 'Solo puede hacerlo quien organiza el evento.',
  accessDenied: 'Ya no tienes acceso a esto.',
  invalidInput: 'Algún dato no es válido. Revísalo e inténtalo de nuevo.',
  tooLarge:
    'Es más de lo que Brindalo puede guardar. Acorta o quita algo e inténtalo de nuevo.',
  codeNotFound:
    'Ningún evento tiene ese código. Revísalo o pide una invitación nueva.',
  tooManyAttempts:
    'Demasiados códigos erróneos. Revisa la invitación e inténtalo en unos minutos.',
  joiningClosed:
    'Este evento no admite más invitados. Pide un enlace personal a quien lo organiza.',
  removedFromEvent:
    'Un administrador te quitó de este evento, así que no puedes volver a unirte.',
  peopleLimit: 'Un evento admite hasta {{count}} personas.',
  eventLimit: 'Una cuenta admite hasta {{count}} eventos.',
  linkInvalid:
    'Este enlace personal ha caducado o ya se ha usado. Pide uno nuevo.',
  linkForGuest:
    'Este enlace es para la persona invitada. Envíaselo en lugar de abrirlo tú.',
  eventNotFound: 'Este evento ya no existe.',
  eventCancelled: 'Este evento está cancelado.',
  editConflict: 'Otro administrador ha cambiado esto mientras lo editabas.',
  capacityBelowTaken:
    '«{{label}}» ya tiene {{count}} plazas ocupadas, así que su límite no puede ser menor.',
  currencyLocked:
    'La moneda no se puede cambiar cuando ya hay un pago marcado.',
  reminderTooSoon:
    'Este recordatorio ya se ha enviado en las últimas 24 horas.',
  optionFull: 'Esa opción se acaba de llenar',
  eventFull: 'El evento está completo',
  notEnoughPlaces_one:
    'Solo queda {{count}} plaza, así que no se ha cambiado a nadie.',
  notEnoughPlaces_other:
    'Solo quedan {{count}} plazas, así que no se ha cambiado a nadie.',
  deadlinePassed: 'El plazo ha terminado. Pide el cambio a un administrador.',
  optionNotFound: 'Esa opción ya no está disponible. Vuelve a elegir.',
  personNotFound: 'Esa persona ya no está en el grupo.',
  adminOnlyQuestion: 'Esto lo deciden los administradores.',
  notGoing: 'Solo puede esperar plaza quien asiste.',
  companionLimit_zero: 'Este evento no admite acompañantes.',
  companionLimit_one: 'Cada invitado puede llevar {{count}} acompañante.',
  companionLimit_other:
    'Cada invitado puede llevar hasta {{count}} acompañantes.',
  answerLimit: 'Un grupo admite hasta {{count}} respuestas.',
  paymentChanged:
    'Ese pago ha cambiado. Revisa su importe y su estado e inténtalo de nuevo.',
  methodNotAccepted:
    '«{{label}}» no se puede pagar así. Elige otra forma de pago.',
  amountTooLarge: 'Es más que el importe pendiente.',
  partyNotFound: 'Esa persona ya no está en el evento.',
  partyHasAccount:
    'Esta persona tiene cuenta, así que su grupo no se puede ceder. Puede iniciar sesión para recuperarlo.',
  partyHasRole:
    'El grupo de un administrador no se puede ceder. Quítale antes el rol.',
  partyHasNoMember:
    'Esta persona aún no se ha unido. Envíale antes un enlace personal.',
  organizerRequired:
    'Quien organiza no puede salir del evento ni se le puede quitar.',
  nameRequired:
    'Conserva un nombre completo o un apodo para que sepan quién eres.',
  mergeNotAllowed:
    'No hemos podido confirmar las dos cuentas. Vuelve a iniciar sesión e inténtalo otra vez.',
  wrongCredentials: 'El correo y la contraseña no coinciden.',
  emailInUse:
    'Ese correo ya tiene cuenta. Escribe su contraseña o continúa con Google si la creaste así.',
  passwordRequired:
    'Ese correo ya tiene una cuenta con contraseña. Inicia sesión con tu correo.',
  weakPassword: 'Esa contraseña es fácil de adivinar. Elige una más larga.',
  accountDisabled: 'Esta cuenta está desactivada.',
  tooManySignIns: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
  signUpQuota:
    'Se acaba de registrar demasiada gente desde esta red. Usa los datos móviles o inténtalo dentro de una hora.',
  signInUnavailable:
    'Esta forma de entrar no está disponible ahora. Prueba otra o inténtalo más tarde.',
  googleFailed:
    'Google no ha podido iniciar tu sesión. Inténtalo de nuevo o usa tu correo.',
  popupBlocked:
    'Tu navegador ha bloqueado la ventana de Google. Permite las ventanas emergentes e inténtalo de nuevo.',
  unsentCommands:
    'Aún hay respuestas o pagos sin enviar. Revisa tu conexión y tus eventos e inténtalo de nuevo.',
};
