import type { Translations } from '../translations';

const en = {
  panelTitle: "Today's bookings",
  emptyTitle: 'No bookings today',
  emptyMessage: "Your venue's bookings show up here as soon as they're paid.",
  refresh: 'Refresh',
  deletedAccount: 'Deleted account',
  statuses: { confirmed: 'Confirmed', checked_in: 'Checked in', completed: 'Completed' },
  manualCheckIn: {
    action: 'Check in',
    title: 'Check in without scanning?',
    message: "Ask for the name or the booking code first. This can't be undone.",
    success: '{{name}} is checked in.',
  },
  scanner: {
    action: 'Scan',
    title: 'Scan a ticket',
    hint: "Point the camera at the ticket's QR",
    checking: 'Checking the ticket…',
    scanNext: 'Scan next',
    scanImage: 'Scan an image',
    noCodeInImage: "We couldn't find a QR in that image.",
    requestFailed: "Couldn't check the ticket",
  },
  camera: {
    explanationTitle: 'Allow the camera',
    explanation:
      "We use it to read tickets and to take the team's finish photo. Your device will ask for permission next.",
    deniedTitle: 'Camera needed to scan',
    deniedPhotoTitle: 'Camera needed for the photo',
    allowInSettings: "Allow the camera in your phone's settings.",
    allowInBrowser: "Allow the camera in your browser's settings for this site, then try again.",
    failedTitle: "The camera didn't start",
    failedMessage: "Close other apps that use it, or check the group in from today's bookings.",
  },
  results: {
    checked_in: { title: 'Checked in', message: 'The group can go in.' },
    already_checked_in: {
      title: 'Already checked in',
      message: 'This ticket was used at {{time}}.',
    },
    wrong_time: { title: 'Wrong time', message: 'Check-in opens at {{time}}.' },
    wrong_venue: { title: 'Wrong venue', message: 'This ticket is for another venue.' },
    cancelled: { title: 'Cancelled', message: 'This ticket is no longer valid.' },
    unknown_code: { title: 'Unknown code', message: "This QR isn't one of our tickets." },
  },
  checkInClosed:
    "Check-in opened at {{time}} and it's too late to scan. If it's in today's list, check it in there.",
  timeOnDate: '{{time}} on {{date}}',
  photo: {
    upload: 'Upload finish photo',
    replace: 'Replace finish photo',
    uploading: 'Uploading photo…',
    uploaded: 'Photo uploaded. The players can see it in their booking.',
    captureFailed: "We couldn't get that photo. Try again.",
    uploadFailed: 'Photo not uploaded',
    keptOnDevice: "It's saved on this device.",
    failureToast: "A finish photo wasn't uploaded. It's waiting in the Game Master panel.",
    discard: 'Discard',
    discardTitle: 'Discard this photo?',
    discardMessage: "It's only on this device, so the players won't get it.",
  },
};

const es: Translations<typeof en> = {
  panelTitle: 'Reservas de hoy',
  emptyTitle: 'Hoy no hay reservas',
  emptyMessage: 'Las reservas de tu local aparecen acá apenas se pagan.',
  refresh: 'Actualizar',
  deletedAccount: 'Cuenta eliminada',
  statuses: { confirmed: 'Confirmada', checked_in: 'Ingresó', completed: 'Jugada' },
  manualCheckIn: {
    action: 'Registrar ingreso',
    title: '¿Registrar el ingreso sin escanear?',
    message: 'Antes pedí el nombre o el código de la reserva. No se puede deshacer.',
    success: 'Registraste el ingreso de {{name}}.',
  },
  scanner: {
    action: 'Escanear',
    title: 'Escanear una entrada',
    hint: 'Apuntá la cámara al QR de la entrada',
    checking: 'Verificando la entrada…',
    scanNext: 'Escanear otra',
    scanImage: 'Escanear una imagen',
    noCodeInImage: 'No encontramos un QR en esa imagen.',
    requestFailed: 'No se pudo verificar',
  },
  camera: {
    explanationTitle: 'Permití usar la cámara',
    explanation:
      'La usamos para leer las entradas y sacar la foto final del equipo. Ahora tu dispositivo te va a pedir permiso.',
    deniedTitle: 'Necesitás la cámara para escanear',
    deniedPhotoTitle: 'Necesitás la cámara para la foto',
    allowInSettings: 'Habilitá la cámara en los ajustes del teléfono.',
    allowInBrowser:
      'Habilitá la cámara para este sitio en los ajustes del navegador y probá de nuevo.',
    failedTitle: 'La cámara no arrancó',
    failedMessage: 'Cerrá otras apps que la usen, o registrá el ingreso desde las reservas de hoy.',
  },
  results: {
    checked_in: { title: 'Ingreso registrado', message: 'El grupo puede pasar.' },
    already_checked_in: { title: 'Ya ingresó', message: 'Esta entrada se usó a las {{time}}.' },
    wrong_time: { title: 'Fuera de horario', message: 'El ingreso abre a las {{time}}.' },
    wrong_venue: { title: 'Otro local', message: 'Esta entrada no es para tu local.' },
    cancelled: { title: 'Cancelada', message: 'Esta entrada ya no es válida.' },
    unknown_code: { title: 'Código desconocido', message: 'Este QR no es una entrada nuestra.' },
  },
  checkInClosed:
    'El ingreso abrió a las {{time}} y ya es tarde para escanear. Si está en la lista de hoy, registralo ahí.',
  timeOnDate: '{{time}} del {{date}}',
  photo: {
    upload: 'Subir foto final',
    replace: 'Cambiar foto final',
    uploading: 'Subiendo la foto…',
    uploaded: 'Foto subida. Los jugadores ya la ven en su reserva.',
    captureFailed: 'No pudimos obtener esa foto. Probá de nuevo.',
    uploadFailed: 'La foto no se subió',
    keptOnDevice: 'Quedó guardada en este dispositivo.',
    failureToast: 'Una foto final no se subió. Quedó en el panel de Game Master.',
    discard: 'Descartar',
    discardTitle: '¿Descartar esta foto?',
    discardMessage: 'Solo está en este dispositivo, así que los jugadores no la van a recibir.',
  },
};

export const gameMasterText = { en, es };
