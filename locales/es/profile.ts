import type { profile as english } from '@/locales/en/profile';

export const profile: typeof english = {
  title: 'Perfil',
  homeTab: 'Inicio',
  names: {
    title: 'Tu nombre',
    fullName: 'Nombre completo',
    nickname: 'Apodo',
    showNickname: 'Mostrar mi apodo',
    showingNickname: 'Tu nombre completo queda en privado.',
    exceptions_one: 'Tu nombre completo aún se ve en {{count}} evento.',
    exceptions_other: 'Tu nombre completo aún se ve en {{count}} eventos.',
    showingFullName: 'Los demás ven tu nombre completo.',
    nicknameMissing: 'Añade un apodo para no mostrar tu nombre completo.',
    onlyNickname: 'No hace falta que des tu nombre completo.',
    save: 'Guardar nombre',
  },
  preview: {
    title: 'Cómo te ven',
    unsaved: 'Sin guardar',
    guests: 'Los invitados ven',
    administrators: 'Los administradores ven',
    noName: 'Aún sin nombre',
    nameOnly: 'Solo este nombre',
    hiddenList: 'Nada: la lista de este evento es privada',
    noContacts: 'Sin teléfono ni correo',
  },
  reveal: {
    title: '¿Mostrar tu nombre completo?',
    message: 'Se verá «{{fullName}}» en lugar de tu apodo en:',
    otherEvents_one: '{{count}} evento al que te uniste',
    otherEvents_other: '{{count}} eventos a los que te uniste',
    confirm: 'Mostrar nombre completo',
    cancel: 'Mantenerlo en privado',
  },
  events: {
    title: 'En cada evento',
    subtitle: 'Tu nombre en el trabajo, un apodo entre amigos.',
    asNickname: 'Apodo: {{name}}',
    asFullName: 'Nombre: {{name}}',
    fullNameShared: 'Los administradores ven tu nombre completo',
  },
  contacts: {
    title: 'Datos de contacto',
    subtitle:
      'Solo pueden verlos los administradores de tus eventos, y solo mientras los compartas.',
    private: 'Solo lo ves tú.',
    shared: 'Lo ven los administradores de tus eventos.',
    saveAndShare: 'Guardar y compartir',
    phone: {
      label: 'Teléfono',
      add: 'Añade tu número',
      share: 'Compartir mi teléfono',
      hint: 'Con su prefijo si es de otro país.',
      remove: 'Quitar teléfono',
    },
    email: {
      label: 'Correo',
      add: 'Añade un correo de contacto',
      share: 'Compartir mi correo',
      hint: 'Puede ser distinto del que usas para entrar.',
      remove: 'Quitar correo',
    },
  },
  account: {
    title: 'Cuenta',
    anonymous: 'Sin cuenta vinculada',
    notifications: 'Notificaciones',
    notificationsDetail: 'Actívalas o desactívalas en los ajustes del móvil',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    anonymousTitle: '¿Cerrar sesión y perder el acceso?',
    message:
      'Tus datos se borran de este dispositivo. Vuelve a iniciar sesión para recuperar tus eventos.',
    anonymousMessage:
      'No has vinculado una cuenta, así que no podrás volver a tus eventos, respuestas ni pagos. Vincula una antes para conservarlos.',
    unsent_one: 'Hay {{count}} cambio sin enviar que se perderá.',
    unsent_other: 'Hay {{count}} cambios sin enviar que se perderán.',
  },
  deleteAccount: {
    title: 'Eliminar cuenta',
    warningTitle: 'No se puede deshacer',
    warning:
      'Se borran tu perfil, tu teléfono y tu correo, junto con tus acompañantes, respuestas y registros de pago. Tus plazas quedan libres. Eliminarla no te devuelve lo que hayas pagado.',
    eventsTitle: 'Qué pasa con tus eventos',
    outcomes: {
      leave: {
        badge: 'Saldrás del evento',
        detail: 'Se borran tu grupo, tus respuestas y tus pagos.',
      },
      handOver: {
        badge: 'Se traspasará',
        detail:
          '{{name}} pasa a organizarlo. Se borran tu grupo, tus respuestas y tus pagos.',
      },
      delete: {
        badge: 'Se eliminará',
        detail:
          'No tiene otro administrador, así que se elimina para todos. Nombra antes uno para conservarlo.',
      },
    },
    chooseAdministrator: 'Nombrar un administrador',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta para siempre?',
    confirmMessage: 'Tus datos se borran y no se pueden recuperar.',
    confirmEvents_one:
      'Tus datos se borran y se elimina {{count}} evento para todos sus invitados.',
    confirmEvents_other:
      'Tus datos se borran y se eliminan {{count}} eventos para todos sus invitados.',
    confirm: 'Eliminar para siempre',
    interruptedTitle: 'Puede que la eliminación no haya terminado',
    interrupted: 'Revisa tu conexión y repítela. Continuará donde se quedó.',
    done: 'Tu cuenta se ha eliminado.',
    signedOutTitle: 'Primero inicia sesión',
    signedOutMessage: 'Entra en la cuenta que quieres eliminar.',
  },
  eventName: {
    title: 'Tu nombre en el evento',
    choiceTitle: '¿Cómo te llamamos?',
    choiceSubtitle: 'Esta elección vale solo para este evento.',
    sources: {
      profile: 'Como en mi perfil',
      fullName: 'Mi nombre completo',
      nickname: 'Un apodo',
    },
    fullNameMissing: 'No lo has indicado',
    nicknameDetail: 'El de siempre o uno solo para este evento',
    nickname: 'Apodo para este evento',
    fullNameHint: 'Se guarda en tu perfil.',
    discardTitle: '¿Salir sin guardar?',
    discardMessage: 'Te seguirán viendo como antes.',
    requestTitle: 'Te piden tu nombre completo',
    requestReason: '«{{reason}}»',
    requestWithdrawn: 'Ya no te piden tu nombre completo',
    consent: 'Mostrar mi nombre completo a los administradores',
    consentDetail:
      'Solo en el panel de este evento. Puedes retirarlo cuando quieras.',
  },
  guestList: {
    title: 'Quién va',
    goingCount_one: 'Asiste {{count}} persona',
    goingCount_other: 'Asisten {{count}} personas',
    unlistedCount_one: 'Y {{count}} persona más',
    unlistedCount_other: 'Y {{count}} personas más',
    self: 'Tú · cambia tu nombre',
    showMore: 'Ver más',
    hiddenTitle: 'La lista de invitados es privada',
    hiddenMessage:
      'Los administradores han ocultado quién va. Los demás invitados tampoco ven tu nombre.',
    hiddenForGuests:
      'Oculta para los invitados. Solo la ven los administradores.',
    changeName: 'Cambiar cómo te ven',
    emptyTitle: 'Nadie ha confirmado aún',
    emptyMessage: 'Los invitados aparecen aquí cuando confirman.',
  },
};
