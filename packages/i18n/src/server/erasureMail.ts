import type { Translations } from '../translations';

const en = {
  subject: 'We deleted your account',
  erasedData:
    'As you asked, we erased your name, email, phone, photos, reviews, saved rooms, notifications and ticket PDFs.',
  footnote: 'This is our last email. You can sign up again with this address whenever you like.',
};

const es: Translations<typeof en> = {
  subject: 'Eliminamos tu cuenta',
  erasedData:
    'Como pediste, borramos tu nombre, email, teléfono, fotos, reseñas, salas guardadas, notificaciones y los PDF de tus entradas.',
  footnote:
    'Este es nuestro último mail. Podés volver a registrarte con esta dirección cuando quieras.',
};

export const erasureMailText = { en, es };
