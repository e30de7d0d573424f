import type { privacy as english } from '@/locales/en/privacy';

export const privacy: typeof english = {
  title: 'Privacidad',
  headline: 'Tus datos se quedan en la app',
  summary:
    'Brindalo es gratis. No tiene anuncios, compras ni rastreo, y tus datos nunca se venden.',
  topics: {
    names: {
      title: 'Tu nombre',
      body: 'Tú eliges qué nombre ve cada evento. Si usas un apodo, ningún invitado ni administrador puede obtener tu nombre completo, salvo que se lo muestres a los administradores de ese evento. Puedes retirarlo.',
    },
    contacts: {
      title: 'Teléfono y correo',
      body: 'Son privados hasta que los compartes, cada uno por separado, y entonces solo los ven los administradores de tus eventos. Dejan de verlos en cuanto lo desactivas o sales del evento.',
    },
    answers: {
      title: 'Respuestas y pagos',
      body: 'Solo los veis tú y los administradores del evento. Los demás invitados solo ven el nombre que muestras y cuántos vienen contigo. Brindalo anota los pagos; nunca mueve dinero.',
    },
    exports: {
      title: 'Qué sale de la app',
      body: 'Las hojas para el restaurante, los archivos de pagos y los textos para el chat del grupo no llevan el nombre, teléfono ni correo de ningún invitado. Una hoja puede incluir respuestas escritas, como las alergias.',
    },
    storage: {
      title: 'Dónde se guardan',
      body: 'En Firebase, de Google, que gestiona el inicio de sesión y la base de datos. Este dispositivo guarda una copia de tus eventos para usarlos sin conexión hasta que cierras sesión.',
    },
    deletion: {
      title: 'Cómo borrarlos',
      body: 'Al eliminar tu cuenta desde Perfil se borran tu perfil, tus datos de contacto, acompañantes, respuestas y registros de pago.',
    },
  },
};
