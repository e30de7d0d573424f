import type { settings as english } from '@/locales/en/settings';

export const settings: typeof english = {
  title: 'Ajustes del evento',
  removeItem: 'Quitar {{label}}',
  notSet: 'Sin indicar',
  sections: {
    title: 'El evento',
    details: 'Qué, cuándo y dónde',
    noVenue: 'Aún sin lugar',
    menu: 'Menú',
    dressCode: 'Código de vestimenta',
    questions: 'Preguntas y precios',
    howToPay: 'Cómo pagar',
    schedule: 'Nota y programa',
    questionCount_zero: 'Sin preguntas',
    questionCount_one: '{{count}} pregunta',
    questionCount_other: '{{count}} preguntas',
    hostNote: 'Una nota para los invitados',
    scheduleCount_one: '{{count}} momento en el programa',
    scheduleCount_other: '{{count}} momentos en el programa',
  },
  guests: {
    title: 'Invitados',
    subtitle: 'Estos cambios se guardan al momento.',
    closeJoining: 'Cerrar inscripciones',
    closeJoiningDetail: 'Nadie más entra con el código o el enlace',
    hideGuestList: 'Ocultar «Quién va»',
    hideGuestListDetail: 'Solo los administradores ven los nombres',
    companionLimit: 'Acompañantes por invitado',
    companionLimitDetail: 'Los ya añadidos se quedan',
    notSaved: 'No se ha guardado el cambio',
  },
  fullNames: {
    title: 'Pedir nombres completos',
    detail: 'Cada invitado decide si comparte el suyo',
    currentReason: 'Tu motivo: {{reason}}',
    notification: 'Los invitados reciben un aviso con tu motivo.',
    consent:
      'Quien usa un apodo decide si los administradores de este evento ven su nombre completo, y puede retirarlo.',
    reason: '¿Para qué los necesitas?',
    placeholder: 'Ej.: En la puerta piden los nombres',
    submit: 'Pedirlo a los invitados',
  },
  accessTitle: 'Acceso',
  code: {
    title: 'Cambiar el código',
    detail: 'Si {{code}} ha llegado a quien no debía',
    confirmTitle: '¿Cambiar el código?',
    confirmMessage_zero:
      'El código {{code}}, su enlace y su QR dejarán de funcionar.',
    confirmMessage_one:
      'El código {{code}}, su enlace y su QR dejarán de funcionar. La persona que ya se ha unido sigue dentro.',
    confirmMessage_other:
      'El código {{code}}, su enlace y su QR dejarán de funcionar. Las {{count}} personas que ya se han unido siguen dentro.',
    replacing: 'Cambiando…',
    replaced: 'El nuevo código es {{code}}',
    replacedMessage: 'Envíaselo a quien aún no se haya unido.',
    share: 'Compartir la nueva invitación',
  },
  update: {
    title: 'Enviar un aviso',
    detail: 'Un mensaje para todos',
    recipients_zero:
      'Aún no se ha unido nadie más. Quien se una lo verá en sus avisos.',
    recipients_one: 'Se avisará a {{count}} persona.',
    recipients_other: 'Se avisará a {{count}} personas.',
    message: 'Tu mensaje',
    placeholder: 'Ej.: El autobús sale a las 19:30 de la puerta principal.',
    submit: 'Enviar',
  },
  lifecycleTitle: 'Si cambian los planes',
  cancel: {
    title: 'Cancelar el evento',
    detail: 'No se borra nada y puedes reactivarlo',
    effect:
      'Los invitados no podrán responder ni marcar pagos. Sus respuestas se guardan por si lo reactivas.',
    paid: 'Lo ya pagado ({{amount}}) sigue registrado; Brindalo no devuelve dinero.',
    message: 'Mensaje para los invitados (opcional)',
    placeholder: 'Ej.: Lo sentimos. Buscaremos otra fecha.',
    bannerMessage: 'Los invitados pueden verlo, pero no responder.',
  },
  reactivate: {
    title: 'Reactivar el evento',
    detail: 'Las respuestas y los pagos siguen ahí',
    effect:
      'Los invitados podrán volver a responder, con sus respuestas y pagos tal como estaban.',
    placeholder: 'Ej.: ¡Seguimos adelante!',
  },
  delete: {
    title: 'Eliminar el evento',
    detail: 'Para todos y para siempre',
    confirmTitle: '¿Eliminar «{{title}}»?',
    people_one:
      'Se borran el evento, su código y las respuestas de {{count}} persona.',
    people_other:
      'Se borran el evento, su código y las respuestas de {{count}} personas.',
    paid: 'También el registro de lo ya pagado ({{amount}}).',
    pdf: 'Se elimina el menú en PDF.',
    warning: 'No se avisa a nadie y no se puede deshacer.',
    cancelFirst: 'Para avisar a tus invitados, cancela antes el evento.',
    confirm: 'Eliminar para siempre',
    keep: 'Conservar el evento',
    deleting: 'Eliminando…',
    deleted: 'Evento eliminado',
  },
  administrators: {
    title: 'Administradores',
    detail: 'Quién te ayuda con este evento',
    explanation:
      'Los administradores editan el evento, ven todas las respuestas y validan pagos. Solo quien organiza puede eliminar el evento.',
    you: 'Tú',
    addTitle: 'Añadir administrador',
    search: 'Buscar invitados',
    promote: 'Nombrar',
    promoteLabel: 'Nombrar a {{name}} para administrar',
    promoteTitle: '¿Quieres que {{name}} administre el evento?',
    promoteMessage:
      'Verá las respuestas, los pagos y los contactos compartidos de todos, y podrá editar o cancelar el evento.',
    promoteConfirm: 'Darle el rol',
    promoted: '{{name}} ya administra el evento',
    demoteLabel: 'Quitar el rol a {{name}}',
    demoteTitle: '¿Quitar el rol a {{name}}?',
    demoteMessage:
      'Pierde al momento el panel y los ajustes, y sigue en el evento con sus respuestas y pagos.',
    demoteSelfTitle: '¿Dejar de administrar?',
    demoteSelfMessage:
      'Pierdes al momento el panel y los ajustes, y sigues en el evento. Solo otro administrador puede devolverte el rol.',
    demoteConfirm: 'Quitar el rol',
    demoted: '{{name}} ya no administra el evento',
    emptyTitle: 'Aún no hay a quién nombrar',
    emptyMessage: 'Un invitado puede administrar en cuanto se haya unido.',
    noMatchMessage:
      'Revisa cómo lo has escrito. Aquí solo sale quien ya se ha unido.',
  },
  howToPay: {
    methods: 'Formas de pago',
    explanation:
      'Brindalo solo lleva el registro: los invitados te pagan directamente. Solo quien está en el evento ve estos datos.',
    collector: 'Quién cobra',
    collectorPlaceholder: 'Nombre o titular',
    note: 'Instrucciones (opcional)',
    notePlaceholder: 'Lo que deban saber antes de pagar',
    bizumUnusual:
      'Revísalo: un número de Bizum suele ser un móvil de 9 cifras.',
    destinations: {
      bizum: 'Número de Bizum',
      transfer: 'IBAN',
      link: 'Enlace para pagar',
    },
  },
  schedule: {
    item: 'Momento {{number}}',
    time: 'Hora',
    label: 'Qué pasa',
    labelPlaceholder: 'Ej.: Cóctel de bienvenida',
    location: 'Dónde (opcional)',
    locationPlaceholder: 'Ej.: En la terraza',
    add: 'Añadir un momento',
    empty:
      'Cuenta qué pasa y a qué hora: la ceremonia, la cena, el último autobús.',
  },
  groupChat: {
    title: 'Avisa en el chat del grupo',
    explanation:
      'El aviso ya ha salido. Quien usa Brindalo en el navegador no recibe notificaciones, así que aquí tienes un mensaje listo.',
    link: 'Todos los detalles: {{link}}',
    share: 'Compartir el mensaje',
    copy: 'Copiar el mensaje',
  },
};
