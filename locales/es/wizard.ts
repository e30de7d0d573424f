import type { wizard as english } from '@/locales/en/wizard';

export const wizard: typeof english = {
  titles: {
    template: '¿Qué se celebra?',
    details: 'Qué, cuándo y dónde',
    menu: 'Menú',
    dressCode: 'Código de vestimenta',
    questions: 'Preguntas y precios',
    howToPay: 'Cómo pagar',
    schedule: 'Nota y programa',
  },
  templateIntro:
    'Cada ocasión trae su portada y algunas preguntas útiles. Lo demás lo decides tú.',
  selectedTemplate: '{{name}} (tu elección)',
  optionalStep: 'Este paso es opcional',
  publish: 'Publicar',
  publishOffline:
    'Para publicar hace falta conexión. Tu borrador está guardado en este dispositivo.',
  publishedByOther:
    'Este borrador ya se publicó desde otra cuenta. Entra con esa cuenta o empieza de nuevo.',
  uploadUnfinished:
    'El PDF aún no se ha subido. Espera, reinténtalo o cierra el mensaje de error para seguir.',
  signedOut: {
    title: 'Vas a publicar sin cuenta',
  },
  draft: {
    resumed: 'Tu borrador sigue tal como lo dejaste.',
    saveFailed:
      'No se ha podido guardar el borrador en este dispositivo. No cierres la app hasta publicar.',
    startOver: 'Empezar de nuevo',
    startOverTitle: '¿Empezar de nuevo?',
    startOverMessage: 'Se eliminará el borrador con todo lo que has escrito.',
    startOverConfirm: 'Eliminar borrador',
  },
  details: {
    title: 'Título',
    emoji: 'Emoji',
    start: 'Empieza',
    noDate: 'Aún sin fecha',
    end: 'Termina (opcional)',
    moreTimeOptions: 'Hora de fin y zona horaria',
    venue: 'Dónde',
    hostHint: 'Los invitados verán este nombre en la invitación.',
  },
  timeZone: {
    label: 'Zona horaria',
    hint: 'Las horas y los plazos se quedan como los escribiste: las 21:00 siguen siendo las 21:00 en la nueva zona.',
    search: 'Busca por ciudad o país',
    noResults:
      'Ninguna zona coincide. Prueba con el país, su capital o su nombre en inglés.',
  },
  edit: {
    save: 'Guardar cambios',
    hostNote: 'Una nota para tus invitados',
    hostNotePlaceholder:
      'Aparcamiento, regalos, niños… lo que te preguntarían.',
    schedule: 'Programa',
    discardTitle: '¿Descartar los cambios?',
    discardMessage:
      'No los has guardado, así que los invitados siguen viendo el evento como estaba.',
  },
  conflict: {
    title: 'Alguien más lo ha editado',
    message:
      'Otro administrador ha guardado un cambio mientras editabas. Lo que has escrito sigue aquí.',
    fields: {
      title: 'Ha cambiado el título',
      emoji: 'Ha cambiado el emoji',
      startsAt: 'Ha cambiado la fecha y la hora',
      venueName: 'Ha cambiado el lugar',
      menuType: 'Ha cambiado el menú',
      dressCode: 'Ha cambiado el código de vestimenta',
      questions: 'Ha cambiado las preguntas o los precios',
      paymentInstructions: 'Ha cambiado cómo pagar',
      hostNote: 'Ha cambiado la nota',
      schedule: 'Ha cambiado el programa',
    },
    consequence:
      'Si mantienes tu versión, sustituye a la suya. Si aceptas la suya, solo pierdes tus cambios en esa parte.',
    keepMine: 'Mantener la mía y guardar',
    takeTheirs: 'Aceptar la suya',
  },
  impact: {
    title: 'Esto afecta a tus invitados',
    unanswered_one:
      '{{count}} persona pierde una respuesta y tendrá que volver a elegir.',
    unanswered_other:
      '{{count}} personas pierden una respuesta y tendrán que volver a elegir.',
    owedIncrease: 'Hay invitados que deberán más: {{amount}} en total.',
    owedDecrease: 'Hay invitados que deberán menos: {{amount}} en total.',
    refund:
      'Un importe ya pagado de {{amount}} quedará por revisar, para devolverlo o conservarlo.',
    partyUnanswered: 'Debe volver a elegir: {{names}}',
    partyOwed: 'Deberá {{after}} en vez de {{before}}',
    partyRefund: '{{amount}} por devolver',
    moreParties_one: 'Y {{count}} invitado más',
    moreParties_other: 'Y {{count}} invitados más',
    confirm: 'Guardar y aplicar',
  },
};
