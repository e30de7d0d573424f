import type { auth as english } from '@/locales/en/auth';

export const auth: typeof english = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  passwordHint: 'Al menos 8 caracteres.',
  forgotPassword: '¿Has olvidado la contraseña?',
  or: 'o',
  google: 'Continuar con Google',
  privacyLink: 'Cómo tratamos tus datos',
  modeLabel: 'Cuenta',
  modes: { signIn: 'Tengo cuenta', signUp: 'Cuenta nueva' },
  signIn: {
    title: 'Hola de nuevo',
    message: 'Inicia sesión para ver aquí tus eventos.',
    submit: 'Iniciar sesión',
  },
  signUp: {
    title: 'Crea tu cuenta',
    message: 'Tus eventos, en cualquier móvil o navegador.',
    submit: 'Crear cuenta',
  },
  link: {
    title: 'Pon tus eventos a salvo',
    message:
      'Vincula una cuenta y tus eventos, respuestas y pagos irán contigo a cualquier dispositivo.',
    submit: 'Vincular cuenta',
  },
  merge: {
    title: 'Hola de nuevo',
    message:
      'Inicia sesión y los eventos, respuestas y pagos de este dispositivo pasarán a tu cuenta.',
    submit: 'Iniciar sesión',
  },
  outcomes: {
    linked: 'Cuenta vinculada. Tus eventos están a salvo.',
    merged: 'Sesión iniciada. Tus eventos ya están en esta cuenta.',
  },
  linkBanner: {
    title: 'Solo tienes acceso en este dispositivo',
    message:
      'Si desinstalas la app o borras los datos del navegador antes de vincular una cuenta, perderás el acceso a tus eventos.',
    action: 'Vincular una cuenta',
  },
  reset: {
    title: 'Restablece tu contraseña',
    message:
      'Escribe el correo de tu cuenta y te enviaremos un enlace para elegir otra.',
    submit: 'Enviar el enlace',
    sentTitle: 'Revisa tu correo',
    sentMessage:
      'Si {{email}} tiene cuenta, el enlace está en camino. Mira también en el correo no deseado.',
    backToSignIn: 'Volver a iniciar sesión',
    changeEmail: 'Usar otro correo',
  },
};
