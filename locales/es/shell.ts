import type { shell as english } from '@/locales/en/shell';

export const shell: typeof english = {
  offline: 'Sin conexión',
  notCachedTitle: 'Para esto necesitas conexión',
  notCachedMessage: 'Aparecerá en cuanto vuelvas a tenerla.',
  deniedTitle: 'Este evento no está disponible',
  deniedMessage:
    'Se ha eliminado o no formas parte de él. Para unirte, pide la invitación a quien lo organiza.',
  administratorsOnlyTitle: 'Solo para administradores',
  administratorsOnlyMessage:
    'Habla con quien organiza el evento si necesitas gestionarlo.',
  openEvent: 'Abrir el evento',
  goHome: 'Ir al inicio',
  crashTitle: 'Algo ha fallado',
  crashMessage:
    'No se ha podido mostrar esta pantalla. Tus respuestas y tus pagos están a salvo.',
  restart: 'Reiniciar desde el inicio',
};
