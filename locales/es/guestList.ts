import type { guestList as english } from '@/locales/en/guestList';

export const guestList: typeof english = {
  explanation:
    'Para quien no vaya a usar la app. Tú respondes y anotas sus pagos, o le pasas el relevo con un enlace personal.',
  mode: 'Cómo añadirlos',
  modes: { single: 'Un invitado', list: 'Pegar una lista' },
  attending: 'Añadir como',
  attendingOptions: { yes: 'Asiste', unknown: 'Sin responder' },
  name: 'Nombre del invitado',
  nameInEvent: 'Ya hay alguien con este nombre en el evento.',
  companions: 'Acompañantes',
  unnamedCompanions_one: '+{{count}} acompañante',
  unnamedCompanions_other: '+{{count}} acompañantes',
  placesLeft_zero:
    'El evento está completo. Añádelos como «sin responder» o sube el límite.',
  placesLeft_one: 'Queda {{count}} plaza en el evento.',
  placesLeft_other: 'Quedan {{count}} plazas en el evento.',
  companionName: 'Acompañante {{number}} (nombre opcional)',
  addOne: 'Añadir invitado',
  addedOne: 'Has añadido a {{name}}',
  list: 'Lista de invitados',
  listHint:
    'Un invitado por línea, de un chat o una hoja de cálculo. Valen viñetas, números y «+1».',
  listPlaceholder: 'Ana García +1\nLuis y Marta\nAbuela Carmen',
  listEmpty: 'Pega o escribe al menos un nombre.',
  preview: 'Revisar la lista',
  editList: 'Editar la lista',
  rowsTitle: 'Invitados que se añaden',
  problemsTitle_one: '{{count}} línea no se añadirá',
  problemsTitle_other: '{{count}} líneas no se añadirán',
  problemsDetail:
    'Edita la lista ahora o corrígela después de añadir al resto.',
  skippedTitle_one: '{{count}} línea omitida',
  skippedTitle_other: '{{count}} líneas omitidas',
  skippedDetail: 'Los títulos, encabezados y totales no son invitados.',
  line: 'Línea {{lineNumber}}',
  repetition: {
    inEvent: 'Ya está en el evento',
    inList: 'Se repite en la lista',
  },
  add_one: 'Añadir a {{count}} persona',
  add_other: 'Añadir a {{count}} personas',
  added_one: '{{count}} persona añadida',
  added_other: '{{count}} personas añadidas',
  remainingProblems:
    'Quedan estas líneas por añadir. Corrige las que haga falta y revisa otra vez.',
  discardMessage: 'Quedan invitados sin añadir.',
};
