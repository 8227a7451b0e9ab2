import type { Translations } from '../translations';

const en = {
  mail: {
    subject: 'Reset your password',
    formatInstructions: (minuteCount: number): string =>
      `We got a request to reset your password. This link works once, and expires ${minuteCount} minutes after the request.`,
    action: 'Choose a new password',
    footnote: 'If it wasn’t you, ignore this email. Your password stays the same.',
  },
  form: {
    title: 'Choose a new password',
    emailLabel: 'Email',
    passwordLabel: 'New password',
    formatPasswordRule: (minLength: number, maxLength: number): string =>
      `Use between ${minLength} and ${maxLength} characters.`,
    action: 'Save password',
    signOutNotice: 'You’ll be signed out on all your devices.',
  },
  success: {
    title: 'Password changed',
    message: 'Go back to the app and sign in with your new password, or continue here.',
    action: 'Sign in',
  },
  invalidLink: {
    title: 'This link no longer works',
    message:
      'It expired or was already used. To get a new one, choose “Forgot password” when you sign in.',
    action: 'Go to sign in',
  },
};

const es: Translations<typeof en> = {
  mail: {
    subject: 'Restablecé tu contraseña',
    formatInstructions: (minuteCount) =>
      `Recibimos un pedido para restablecer tu contraseña. Este link sirve una sola vez y vence a los ${minuteCount} minutos del pedido.`,
    action: 'Elegir una contraseña nueva',
    footnote: 'Si no fuiste vos, ignorá este email. Tu contraseña sigue siendo la misma.',
  },
  form: {
    title: 'Elegí una contraseña nueva',
    emailLabel: 'Email',
    passwordLabel: 'Contraseña nueva',
    formatPasswordRule: (minLength, maxLength) =>
      `Usá entre ${minLength} y ${maxLength} caracteres.`,
    action: 'Guardar contraseña',
    signOutNotice: 'Vamos a cerrar tu sesión en todos tus dispositivos.',
  },
  success: {
    title: 'Cambiaste tu contraseña',
    message: 'Volvé a la app e ingresá con tu contraseña nueva, o seguí desde acá.',
    action: 'Ingresar',
  },
  invalidLink: {
    title: 'Este link ya no sirve',
    message: 'Venció o ya se usó. Para pedir otro, elegí “Olvidé mi contraseña” al ingresar.',
    action: 'Ir a ingresar',
  },
};

export const passwordResetText = { en, es };
