export const results = {
  title: 'Mis resultados',
  personFilter: 'Filtrar por persona',
  addWithFolio: 'Agregar un estudio con folio',
  viewWithFolio: 'Consultar resultados con folio',
  moreStudies: '{{name}}\u00a0+{{count}}',
  refreshFailed: 'No pudimos actualizar',
  empty: {
    title: 'Aún no tienes estudios',
    personTitle: 'Aún no hay estudios de {{name}}',
    message:
      'Cuando visites una sucursal, aquí verás su avance y tus resultados.',
    personMessage:
      'Cuando visite una sucursal, aquí verás su avance y sus resultados.',
  },
  signedOut: {
    title: 'Tus resultados, en un solo lugar',
    message: 'Inicia sesión para seguir tus estudios y los de tu familia.',
  },
  badge: {
    registered: 'Registrado',
    sample_taken: 'Muestra tomada',
    in_process: 'En proceso',
    validated: 'Listo',
    delivered: 'Listo',
    corrected: 'Corregido',
    partly_ready: '{{readyCount}} de {{studyCount}} listos',
    sample_rejected: 'Nueva muestra',
    cancelled: 'Cancelado',
    withdrawn: 'Retirado',
  },
  status: {
    registered: 'Registrado',
    sample_taken: 'Muestra tomada',
    in_process: 'En proceso',
    validated: 'Validado',
    delivered: 'Entregado',
    corrected: 'Corregido',
    sample_rejected: 'Muestra rechazada',
    cancelled: 'Cancelado',
    withdrawn: 'Resultado retirado',
  },
  step: {
    done: 'completado',
    current: 'paso actual',
    pending: 'pendiente',
    interrupted: 'detenido',
  },
  order: {
    title: 'Orden',
    titleWithFolio: 'Orden {{folio}}',
    statusTime: '{{status}} {{day}}, {{time}}',
    estimate: 'Estimado: {{day}}',
    open: 'Abrir resultados',
    pending: 'En proceso',
    shareWithDoctor: 'Compartir con tu médico',
    shareWithDoctorHint: 'Un enlace que puedes desactivar cuando quieras',
    callFailed: 'No pudimos iniciar la llamada. Marca al {{phone}}.',
    missingTitle: 'No encontramos esta orden',
    missingMessage:
      'Ya no está en tu cuenta. Si tienes el recibo, puedes consultarla con su folio.',
  },
  interruption: {
    sample_rejected: {
      title: 'Necesitamos una nueva muestra',
      message: 'Llámanos para acordar la nueva toma.',
    },
    cancelled: {
      title: 'Este estudio se canceló',
      message: 'No tendrá resultado. Si no lo esperabas, llámanos.',
    },
    withdrawn: {
      title: 'Retiramos este resultado',
      message:
        'No uses la versión anterior. Si ya la compartiste, avísale a tu médico.',
    },
  },
  result: {
    title: 'Resultado',
    studySwitcher: 'Estudios de la orden',
    report: 'Informe PDF',
    values: 'Valores',
    reportLabel: 'Informe PDF de {{name}}',
    viewImages: 'Ver imágenes',
    imageCount_one: '{{count}} imagen',
    imageCount_other: '{{count}} imágenes',
    correctedTitle: 'Corregido el {{date}}',
    correctedMessage: 'Esta versión reemplaza a la anterior.',
    criticalTitle: 'Hay un valor crítico',
  },
  document: {
    page: '{{pageNumber}} de {{pageCount}}',
    pageLabel: 'Página {{pageNumber}} de {{pageCount}}',
    unreadableTitle: 'No pudimos mostrar el PDF',
    unreadableMessage:
      'Inténtalo de nuevo, o descárgalo para abrirlo en otra app.',
    saved: {
      ios: 'Guardado en Archivos, en la carpeta Aclara',
      android: 'Guardado en Descargas',
    },
    saveFailed:
      'No pudimos guardar el archivo. Revisa el espacio de tu teléfono.',
    shareFailed: 'No pudimos compartir el archivo. Inténtalo de nuevo.',
  },
  guest: {
    subtitle_one: 'Acceso hasta la {{time}}',
    subtitle_other: 'Acceso hasta las {{time}}',
    expiredTitle: 'Tu acceso terminó',
    expiredMessage:
      'Para proteger tus resultados, el acceso con folio dura 30 minutos. Puedes volver a entrar.',
    expiredAction: 'Consultar de nuevo',
  },
  folio: {
    label: 'Folio',
    codeLabel: 'Código de acceso',
    codeShortLabel: 'Código',
    invalid: 'El folio tiene 10 letras y números.',
    invalidCode: 'El código tiene 6 dígitos.',
    receiptTitle: 'Ten tu recibo a la mano',
    lockedTitle: 'Demasiados intentos',
    lockedMessage:
      'Para proteger tus resultados, podrás volver a intentarlo en {{time}}.',
  },
  quick: {
    title: 'Resultados con folio',
    receiptMessage:
      'El folio y el código están al pie. No necesitas una cuenta.',
    submit: 'Ver resultados',
  },
  save: {
    title: 'Guardar en mi cuenta',
    benefit: 'Recibe avisos y consulta tus resultados sin folio ni código',
    orderName: 'La orden está a nombre de {{name}}.',
    birthDate: 'Nació el {{date}}',
    birthDateRule:
      'Para proteger los resultados, la fecha de nacimiento debe ser la misma que se dio en la sucursal.',
  },
  link: {
    title: 'Agregar un estudio',
    receiptMessage:
      'El folio y el código están al pie. El estudio se guardará en tu cuenta.',
    person: '¿De quién es el estudio?',
    addDependent: 'Es de otra persona',
    viewOnly: 'Consultar sin agregarlo',
    submit: 'Agregar a mi cuenta',
    added: 'Agregamos el estudio a tu cuenta',
  },
};
