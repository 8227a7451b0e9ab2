import type { Translations } from '../translations';

const en = {
  tagline: 'Find a room. Book it. Split the price.',
  email: 'Email',
  password: 'Password',
  signIn: 'Sign in',
  signUp: 'Sign up',
  signUpTitle: 'Create your account',
  createAccount: 'Create account',
  forgotPassword: 'Forgot password',
  invalidEmail: 'Enter an email like name@example.com.',
  missingPassword: 'Enter your password.',
  passwordHint: 'At least {{min}} characters.',
  invalidPassword: 'Use between {{min}} and {{max}} characters.',
  acceptTerms: 'I accept the terms and the privacy policy',
  accountDeleted: "Your account is closed. We'll erase your personal data within 24 hours.",
  invite: {
    invitedBy: '{{name}} invited you to',
    pending: "You've been invited to a group. Create an account or sign in to pay your share.",
    open: 'Create an account or sign in to pay your share of {{amount}}.',
    funded: 'Every share is paid. If you paid one, sign in to see your ticket.',
    failed: 'This group has closed',
    unknown: "We couldn't find that invite. Ask the organiser to send the link again.",
  },
  google: {
    failed: "We couldn't sign you in with Google. Try again or use your email.",
    termsTitle: 'One last step',
    termsMessage: 'To create your account with Google, accept the terms and the privacy policy.',
    termsConfirm: 'Accept and create account',
    linkTitle: 'You already have an account',
    linkMessage: 'This email is registered with a password. Enter it once to link Google.',
    linkConfirm: 'Link and sign in',
  },
  reset: {
    title: 'Reset your password',
    explanation: "Enter your account's email and we'll send you a link to choose a new password.",
    send: 'Send link',
    sentTitle: 'Check your email',
    sentMessage: 'If {{email}} has an account, a link is on its way. Check your spam folder too.',
    notReceived: "It didn't arrive",
    backToSignIn: 'Back to sign in',
  },
};

const es: Translations<typeof en> = {
  tagline: 'Elegí una sala, reservá y dividí el pago.',
  email: 'Email',
  password: 'Contraseña',
  signIn: 'Ingresar',
  signUp: 'Registrarme',
  signUpTitle: 'Creá tu cuenta',
  createAccount: 'Crear cuenta',
  forgotPassword: 'Olvidé mi contraseña',
  invalidEmail: 'Ingresá un email como nombre@ejemplo.com.',
  missingPassword: 'Ingresá tu contraseña.',
  passwordHint: 'Al menos {{min}} caracteres.',
  invalidPassword: 'Usá entre {{min}} y {{max}} caracteres.',
  acceptTerms: 'Acepto los términos y la política de privacidad',
  accountDeleted: 'Cerramos tu cuenta. Vamos a borrar tus datos personales dentro de las 24 horas.',
  invite: {
    invitedBy: '{{name}} te invitó a',
    pending: 'Te invitaron a un grupo. Creá una cuenta o ingresá para pagar tu parte.',
    open: 'Creá una cuenta o ingresá para pagar tu parte de {{amount}}.',
    funded: 'Ya se pagaron todas las partes. Si pagaste una, ingresá para ver tu entrada.',
    failed: 'Este grupo ya cerró',
    unknown: 'No encontramos esa invitación. Pedile a quien organiza que te reenvíe el link.',
  },
  google: {
    failed: 'No pudimos ingresar con Google. Probá de nuevo o usá tu email.',
    termsTitle: 'Un último paso',
    termsMessage:
      'Para crear tu cuenta con Google, aceptá los términos y la política de privacidad.',
    termsConfirm: 'Aceptar y crear cuenta',
    linkTitle: 'Ya tenés una cuenta',
    linkMessage:
      'Este email está registrado con una contraseña. Ingresala una vez para vincular Google.',
    linkConfirm: 'Vincular e ingresar',
  },
  reset: {
    title: 'Recuperá tu contraseña',
    explanation:
      'Ingresá el email de tu cuenta y te mandamos un link para elegir una contraseña nueva.',
    send: 'Enviar link',
    sentTitle: 'Revisá tu email',
    sentMessage: 'Si {{email}} tiene una cuenta, te va a llegar un link. Fijate también en spam.',
    notReceived: 'No me llegó',
    backToSignIn: 'Volver a ingresar',
  },
};

export const authText = { en, es };
