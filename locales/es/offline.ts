import type { offline as english } from '@/locales/en/offline';

export const offline: typeof english = {
  waiting: 'Pendiente de envío',
  sending: 'Enviando…',
  unconfirmed: 'Sin confirmar',
  refusedTitle: 'No se ha guardado: {{subject}}',
  parkedTitle: 'No se ha enviado: {{subject}}',
  unsavedText: 'Escribiste: «{{text}}»',
  companion: 'Acompañante',
};
