export const sharing = {
  links: {
    title: 'Enlace para tu médico',
    heading: 'Comparte tus resultados',
    dependentHeading: 'Comparte los resultados de {{name}}',
    intro: 'Tu médico los abre en el navegador, sin cuenta ni app.',
    includes: 'El enlace incluye',
    pendingStudies:
      'Los estudios que aún no están listos necesitarán un enlace nuevo.',
    duration: 'Vigencia',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    warning:
      'Cualquier persona con el enlace podrá verlos. Puedes desactivarlo cuando quieras.',
    create: 'Crear y compartir enlace',
    message:
      'Le comparto estos resultados de laboratorio. El enlace vence el {{date}}: {{url}}',
    shareFailed: 'No pudimos abrir el menú para compartir.',
    notReadyTitle: 'Aún no hay nada que compartir',
    notReady: 'Podrás crear un enlace cuando haya un resultado listo.',
    listTitle: 'Tus enlaces',
    listFailed: 'No pudimos cargar tus enlaces',
    status: {active: 'Activo', expired: 'Vencido', revoked: 'Desactivado'},
    createdOn: 'Creado el {{date}}',
    expiresOn: 'Vence el {{date}}',
    expiredOn: 'Venció el {{date}}',
    neverOpened: 'Nadie lo ha abierto',
    opened_one: 'Abierto 1 vez, el {{date}}',
    opened_other: 'Abierto {{count}} veces, la última el {{date}}',
    shownOnce:
      'Por seguridad, al salir de esta pantalla ya no podrás reenviarlo.',
    revoke: 'Desactivar',
    revokeLabel: 'Desactivar el enlace creado el {{date}}',
    revokeTitle: '¿Desactivar este enlace?',
    revokeMessage:
      'Dejará de funcionar de inmediato. Lo que ya se haya descargado no se borra.',
    revoked: 'Enlace desactivado',
  },
  accessLog: {
    title: 'Quién abrió mis resultados',
    viewers: {
      owner: 'Tú, desde tu cuenta',
      guest: 'Alguien con folio y código',
      doctor_link: 'Alguien con tu enlace',
    },
    advice:
      '¿No reconoces un acceso? Desactiva el enlace o pide un código nuevo en tu sucursal.',
    emptyTitle: 'Nadie ha abierto tus resultados',
    emptyMessage:
      'Aquí verás cada vez que se abran desde tu cuenta, con el folio o con un enlace para tu médico.',
    openResults: 'Ver mis resultados',
    signedOutTitle: 'Tus resultados, bajo tu control',
    signedOutMessage: 'Inicia sesión para ver quién los ha abierto.',
  },
};
