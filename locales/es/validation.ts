import type { validation as english } from '@/locales/en/validation';

export const validation: typeof english = {
  required: 'Rellena este campo.',
  tooLong: 'Es demasiado largo. Acórtalo un poco.',
  tooManyMarks:
    'Hay una letra con demasiados acentos encima. Escríbela de nuevo.',
  invalid: 'Esto no parece correcto. Revísalo y vuelve a intentarlo.',
  urlInvalid: 'Escribe una dirección web segura, como https://ejemplo.com.',
  emailInvalid: 'Escribe un correo electrónico, como ana@ejemplo.com.',
  passwordTooShort: 'Usa al menos 8 caracteres.',
  phoneInvalid:
    'Revisa el número y añade el prefijo del país, como +34 612 34 56 78.',
  ibanInvalid:
    'Ese IBAN no es válido. Mira si falta algún dígito o hay uno equivocado.',
  amountInvalid: 'Escribe un importe en cifras, como 35 o 15,50.',
  amountAmbiguous: 'Podrían ser miles o decimales. Escríbelo como 1250 o 1,25.',
  amountWrongCurrency:
    'Esa es otra moneda. Escribe el importe en la moneda del evento.',
  amountNegative: 'El importe no puede ser negativo.',
  amountTooManyDecimals: 'Usa dos decimales como máximo.',
  amountNoDecimals:
    'Esta moneda no tiene decimales. Escribe un importe entero.',
  amountTooLarge: 'Ese importe es demasiado alto. Mira si sobra alguna cifra.',
  depositTooLarge: 'La señal tiene que ser menor que el precio.',
  dateRequired: 'Elige la fecha y la hora.',
  startInPast: 'Esa fecha ya ha pasado. Elige una posterior.',
  endBeforeStart: 'El final tiene que ser posterior al inicio.',
  timeZoneInvalid: 'Elige una zona horaria de la lista.',
  needsOption: 'Añade al menos una opción.',
  duplicateOption: 'Hay dos opciones con el mismo nombre. Cambia una.',
  tooManyOptions: 'Hay demasiadas opciones. Quita alguna.',
  tooManyQuestions: 'Hay demasiadas preguntas. Quita alguna.',
  tooManyDishes: 'Hay demasiados platos. Quita alguno.',
  capacityInvalid:
    'Escribe un número entero de plazas, o déjalo vacío si no hay límite.',
  listNameMissing: 'En esta línea falta el nombre. Añádelo o quita la línea.',
  listNameTooLong:
    'Es demasiado largo para un nombre. Pon a cada invitado en su línea.',
  listCommaAmbiguous:
    '¿Es una persona o son varias? Escribe «Ana García» si es una, o «Ana + Pepe» si son dos.',
  listNumberAmbiguous:
    'No está claro qué indica el número. Escribe los acompañantes como «Ana +2».',
  listNoteAmbiguous:
    'Parece que incluye un comentario. Deja solo los nombres, como «Ana + Pepe».',
  listColumnsAmbiguous:
    'No está claro qué hay en cada columna. Añade una primera fila con títulos, como Nombre, Apellidos y Acompañantes.',
  listCompanionsUnclear:
    'No está claro cuántos acompañantes son. Pon sus nombres o un número, como «+2».',
  listQuoteUnclosed:
    'Hay unas comillas sueltas. Quítalas o añade las que faltan.',
  listTooManyCompanions:
    'Son demasiados acompañantes para un invitado. Repártelos en varias líneas.',
  listTooManyParties:
    'La lista es demasiado larga para añadirla de una vez. Pega esta línea en otra tanda.',
};
