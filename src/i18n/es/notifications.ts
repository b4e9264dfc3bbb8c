export const notifications = {
  title: 'Notificaciones',
  channelName: 'Resultados, citas y pagos',
  bell: 'Notificaciones',
  bellUnread: 'Notificaciones, {{count}} sin leer',
  unread: 'Sin leer',
  unreadCount: '{{count}} sin leer',
  markAllRead: 'Marcar como leídas',
  reminderDetails: '{{time}} · Sucursal {{branch}}.',
  empty: {
    title: 'Estás al día',
    message:
      'Aquí te avisaremos de tus resultados, tus citas y tus pagos en cuanto haya novedades.',
  },
  signedOut: {
    title: 'Entérate al momento',
    message:
      'Inicia sesión y te avisaremos de tus resultados, tus citas y tus pagos.',
  },
  events: {
    sample_taken: {
      title: 'Ya tenemos tu muestra',
      body: 'Sigue el avance de tu orden.',
    },
    in_process: {
      title: 'Tu estudio está en proceso',
      body: 'Te avisaremos cuando esté listo.',
    },
    sample_rejected: {
      title: 'Necesitamos una nueva muestra',
      body: 'Abre tu orden para ver qué sigue.',
    },
    study_cancelled: {
      title: 'Se canceló un estudio',
      body: 'Abre tu orden para ver los detalles.',
    },
    result_ready: {
      title: 'Tus resultados están listos',
      body: 'Ya puedes verlos y compartirlos.',
    },
    result_corrected: {
      title: 'Corregimos un resultado',
      body: 'Revisa la nueva versión.',
    },
    result_withdrawn: {
      title: 'Retiramos un resultado',
      body: 'Abre tu orden para ver los detalles.',
    },
    reminder_day_before: {
      title: 'Tu cita es en 24 horas',
      body: 'Revisa cómo prepararte.',
    },
    reminder_two_hours_before: {
      title: 'Tu cita es en 2 horas',
      body: 'Consulta cómo llegar.',
    },
    reminder_fasting: {
      title: 'Empieza tu ayuno',
      body: 'Revisa las indicaciones de tu cita.',
    },
    payment_confirmed: {
      title: 'Recibimos tu pago',
      body: 'Tu comprobante ya está disponible.',
    },
    payment_refunded: {
      title: 'Reembolsamos tu compra',
      body: 'Abre tu compra para ver los detalles.',
    },
  },
  settings: {
    title: 'Ajustes de notificaciones',
    heading: 'Avísame de',
    footnote:
      'Aunque apagues un aviso, lo encontrarás en tu bandeja. Los avisos y los correos nunca incluyen el nombre de un estudio ni sus valores.',
    resultReady: {
      title: 'Resultados listos',
      subtitle: 'En la app y por correo',
    },
    status: {
      title: 'Avance de mis estudios',
      subtitle: 'Muestra tomada y en proceso',
    },
    reminder: {
      title: 'Recordatorios de citas',
      subtitle: '24 h antes, 2 h antes y al empezar tu ayuno',
    },
    payment: {title: 'Pagos', subtitle: 'En la app y por correo'},
    permission: {
      title: 'Los avisos están apagados en tu teléfono',
      message: 'Actívalos para recibir los recordatorios de tus citas.',
      undetermined: 'Activar avisos',
      denied: 'Abrir ajustes del teléfono',
    },
  },
};
