import type { menu as english } from '@/locales/en/menu';

export const menu: typeof english = {
  title: 'Menú',
  typeLabel: 'Tipo de menú',
  types: { dishes: 'Platos', pdf: 'PDF', link: 'Enlace' },
  omitted: {
    dishes:
      'Solo se muestra un tipo de menú, así que tus platos quedarán fuera. Vuelve a Platos para conservarlos.',
    pdf: 'Solo se muestra un tipo de menú, así que tu PDF quedará fuera. Vuelve a PDF para conservarlo.',
    link: 'Solo se muestra un tipo de menú, así que tu enlace quedará fuera. Vuelve a Enlace para conservarlo.',
  },
  dishes: {
    name: 'Plato {{number}}',
    namePlaceholder: 'Nombre del plato',
    description: 'Descripción del plato {{number}}',
    descriptionPlaceholder: 'Descripción (opcional)',
    addFirst: 'Añade el primer plato',
    addAnother: 'Añade otro plato',
    count_one: '{{count}} plato',
    count_other: '{{count}} platos',
    showAll: 'Ver los {{count}} platos',
    showFewer: 'Ver menos',
  },
  paste: {
    title: 'Pegar una lista',
    label: 'Un plato en cada línea',
    placeholder: 'Croquetas: de jamón ibérico\nLubina\nTarta de queso',
    hint: 'La descripción va tras dos puntos o un guion. Puede llevar viñetas y números.',
    add_zero: 'Añadir platos',
    add_one: 'Añadir {{count}} plato',
    add_other: 'Añadir {{count}} platos',
    tooMany:
      'Un menú puede tener hasta {{limit}} platos. Quita algunas líneas.',
  },
  pdf: {
    emptyTitle: 'Adjunta el menú del restaurante',
    emptyMessage: 'Un PDF de hasta 10 MB.',
    choose: 'Elegir un PDF',
    uploading: 'Subiendo el PDF',
    progress: 'Subiendo… {{percent}} %',
    cancel: 'Cancelar la subida',
    attached: 'Subido',
    fileTitle: 'Menú en PDF',
    open: 'Abrir el PDF',
    replace: 'Cambiar el PDF',
    remove: 'Quitar el PDF',
    notPdf: '«{{fileName}}» no es un PDF. Elige un archivo PDF.',
    tooLarge:
      '«{{fileName}}» ocupa más de 10 MB. Elige un PDF más pequeño o añade un enlace.',
    unreadable: 'No se ha podido leer el archivo. Vuelve a elegirlo.',
    uploadFailed: 'No se ha subido «{{fileName}}»',
    openFailed:
      'No se ha abierto el PDF. Revisa tu conexión y vuelve a intentarlo.',
  },
  link: {
    label: 'Enlace al menú',
    hint: 'La página del restaurante o un documento que hayas compartido.',
    title: 'Menú en línea',
    open: 'Abrir el menú',
  },
};
