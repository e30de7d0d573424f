import type { share as english } from '@/locales/en/share';

export const share: typeof english = {
  title: 'Invita a tu gente',
  submit: 'Compartir invitación',
  openEvent: 'Ir al evento',
  copyLink: 'Copiar enlace',
  shareImage: 'Enviar imagen',
  linkCopied: 'Enlace copiado',
  codeLabel: 'Únete en Brindalo con este código',
  qrLabel: 'Código QR de la invitación',
  imageFileName: 'invitacion-{{code}}.png',
  cancelled: 'Este evento está cancelado, así que nadie puede unirse.',
  joiningClosed:
    'El evento no admite más invitados, así que nadie podrá unirse con esta invitación.',
  textLink: 'Confirma si vienes: {{link}}',
  textCode: 'Código: {{code}}',
  textCopied: 'Copiado. Pégalo en tu chat.',
  textFailed: 'No se ha podido compartir. Inténtalo de nuevo.',
  imageFailed: 'No se ha podido compartir la imagen. Inténtalo de nuevo.',
};
