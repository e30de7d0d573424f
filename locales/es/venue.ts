import type { venue as english } from '@/locales/en/venue';

export const venue: typeof english = {
  title: 'Dónde',
  venueName: 'Nombre del lugar',
  venueNamePlaceholder: 'Ej.: Casa Lucio',
  address: 'Dirección',
  addressPlaceholder: 'Calle, número y localidad',
  findOnMap: 'Buscar en el mapa',
  checkOnMap: 'Ver en el mapa',
  needsAddress: 'Escribe antes el nombre del lugar o la dirección.',
  linkReady: 'Enlace listo',
  openMap: 'Abrir en Maps',
  openFailed: 'Ninguna app de este dispositivo ha podido abrir el enlace.',
  copyAddress: 'Copiar la dirección',
  unnamed: 'Marcado en el mapa',
  map: 'Mapa del lugar',
  exactLocation: 'Marcar el punto exacto',
  link: {
    label: 'Enlace de Google Maps',
    hint: 'En Google Maps, abre el lugar, toca Compartir y pega aquí el enlace.',
    recognized: 'El botón del mapa abrirá este lugar.',
    unrecognized:
      'No es un enlace de Google Maps. El botón del mapa lo abrirá tal cual.',
  },
  pin: {
    drop: 'Poner un marcador',
    move: 'Mover el marcador',
    remove: 'Quitar el marcador',
    dropped: 'Marcador en el mapa',
    hint: 'Acerca el mapa y toca la entrada. Toca otra vez para mover el marcador.',
    confirm: 'Usar este punto',
  },
  cleared: {
    message:
      'El lugar ha cambiado, así que se ha quitado el enlace o marcador anterior. Ahora el mapa sigue lo que has escrito.',
    restore: 'Es el mismo: recuperarlo',
  },
};
