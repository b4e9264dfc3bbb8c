export const account = {
  more: {
    editProfile: 'Ver y editar mi perfil',
    signInMessage: 'Guarda tus resultados, citas y compras',
    purchases: 'Compras',
    invoices: 'Facturas',
    guide: 'Guía de salud',
    notifications: 'Notificaciones',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Quitaremos tu información de este teléfono. Tus resultados, citas y compras siguen en tu cuenta.',
  },
  signedOut: {
    title: 'Inicia sesión para continuar',
    message: 'Aquí podrás ver y cambiar los datos de tu cuenta.',
  },
  offline: 'Conéctate a internet para hacer cambios.',
  fields: {
    fullName: 'Nombre completo',
    fullNameHint: 'Como aparece en una identificación oficial.',
    fullNameInvalid: 'Escribe el nombre completo.',
    birthDate: 'Fecha de nacimiento',
    birthDateErrors: {
      missing: 'Escribe la fecha de nacimiento.',
      invalid: 'Escribe una fecha real: día, mes y año de 4 dígitos.',
      future: 'La fecha no puede ser futura.',
      tooEarly: 'Revisa el año de nacimiento.',
    },
    sex: 'Sexo',
    sexes: {F: 'Femenino', M: 'Masculino', X: 'Otro'},
    optionMissing: 'Elige una opción.',
    phone: 'Teléfono',
    phonePlaceholder: '10 dígitos',
    phoneInvalid:
      'Escribe los 10 dígitos. Si es de otro país, empieza con + y su clave.',
    rfc: 'RFC (opcional)',
    rfcHint: 'Solo si vas a pedir facturas.',
    rfcInvalid:
      'Revisa tu RFC: lleva 12 o 13 caracteres e incluye una fecha real.',
    relation: 'Parentesco',
  },
  profileSetup: {
    title: 'Completa tu perfil',
    introduction: 'Con estos datos identificamos tus estudios en la sucursal.',
    privacySummary:
      'Usamos tus datos personales y de salud solo para hacer tus estudios, entregarte resultados, cobrar y facturar. No los vendemos ni los usamos para publicidad.',
    readNotice: 'Leer el aviso completo',
    consent:
      'Leí el aviso de privacidad y autorizo el uso de mis datos de salud.',
    consentMissing: 'Necesitamos tu autorización para crear tu perfil.',
    leaveTitle: '¿Salir sin terminar?',
    leaveMessage:
      'Cerraremos tu sesión y se perderá lo que escribiste. Puedes completar tu perfil cuando vuelvas.',
    keepEditing: 'Seguir aquí',
  },
  profile: {
    title: 'Mi perfil',
    emailDetail: 'Con este correo inicias sesión',
    saved: 'Guardamos tu perfil',
  },
  personPicker: {
    title: '¿Para quién es?',
    self: 'Para mí',
    unknown: 'Un familiar',
    loadFailed: 'No pudimos cargar a tus familiares',
    signIn: 'Inicia sesión para elegir a un familiar',
  },
  dependents: {
    title: 'Familiares',
    add: 'Agregar familiar',
    edit: 'Editar familiar',
    usage: '{{used}} de {{limit}}',
    footnote:
      'Compra estudios, agenda citas y consulta resultados a su nombre.',
    emptyTitle: 'Aún no agregas familiares',
    emptyMessage:
      'Agrega hasta {{limit}} personas para llevar sus citas y resultados desde tu cuenta.',
    signedOutTitle: 'Cuida también a tu familia',
    signedOutMessage:
      'Inicia sesión para llevar sus citas y resultados desde tu cuenta.',
    limitReached:
      'Ya tienes {{limit}} familiares. Elimina uno para agregar otro.',
    authorization:
      'Al guardar, confirmas que eres su madre, padre o tutor, o que tienes su permiso para ver sus datos de salud.',
    missing: 'Este familiar ya no está en tu cuenta',
    duplicate: '{{name}} ya está en tu cuenta.',
    saved: 'Guardamos a {{name}}',
    age_one: '{{count}} año',
    age_other: '{{count}} años',
    infantAge: 'Menos de 1 año',
    relations: {
      child: {F: 'Hija', M: 'Hijo', X: 'Hija o hijo'},
      partner: {F: 'Pareja', M: 'Pareja', X: 'Pareja'},
      parent: {F: 'Mamá', M: 'Papá', X: 'Mamá o papá'},
      sibling: {F: 'Hermana', M: 'Hermano', X: 'Hermana o hermano'},
      grandparent: {F: 'Abuela', M: 'Abuelo', X: 'Abuela o abuelo'},
      other: {F: 'Otro parentesco', M: 'Otro parentesco', X: 'Otro parentesco'},
    },
    delete: 'Eliminar familiar',
    deleteTitle: '¿Eliminar a {{name}}?',
    deleteMessage:
      'Sus resultados seguirán en tu cuenta. Los estudios que le compraste y no ha usado pasarán a tu nombre.',
    deleted: 'Eliminamos a {{name}}',
    hasAppointmentsTitle: '{{name}} tiene citas próximas',
    hasAppointmentsMessage:
      'Cancela sus citas primero y después vuelve a intentarlo.',
    openAppointments: 'Ver citas',
  },
  language: {
    title: 'Idioma',
    device: 'Igual que mi teléfono',
    names: {es: 'Español', en: 'English'},
    note: 'Los correos que te enviamos usan este idioma. Los informes del laboratorio se muestran como fueron emitidos.',
  },
  privacy: {
    title: 'Privacidad y seguridad',
    deviceSection: 'En este teléfono',
    biometricLock: 'Bloquear con huella o rostro',
    biometricLockDetail: 'Te lo pediremos al abrir Aclara.',
    biometricLockUnavailable:
      'Primero registra tu huella o tu rostro en los ajustes del teléfono.',
    appSwitcher: 'Pantalla protegida',
    appSwitcherDetail: 'Tu información siempre se oculta al cambiar de app.',
    dataSection: 'Tus datos',
    accessLog: 'Quién abrió mis resultados',
    signOutAll: 'Cerrar sesión en todos los dispositivos',
    signOutAllDetail: 'Útil si perdiste o prestaste un teléfono.',
    signOutAllTitle: '¿Cerrar todas tus sesiones?',
    signOutAllMessage:
      'También se cerrará en este teléfono. Podrás volver a entrar con tu correo.',
    signOutAllConfirm: 'Cerrar todas',
  },
  privacyNotice: {
    title: 'Aviso de privacidad',
    updatedOn: 'Última actualización: {{date}}',
    acceptedOn: 'Diste tu consentimiento el {{date}}.',
    controllerTitle: 'Quién es responsable',
    controller:
      'El laboratorio que te atiende es responsable de tus datos, conforme a la Ley Federal de Protección de Datos Personales en Posesión de los Particulares.',
    sections: {
      data: {
        title: 'Qué datos tratamos',
        body: 'Tu nombre, fecha de nacimiento, sexo, correo y teléfono; tus datos fiscales, si pides factura; y los datos de los familiares que agregues. También registramos tus sesiones y cada apertura de tus resultados.\n\nTus estudios, citas, resultados e imágenes son datos personales sensibles. Por eso te pedimos tu consentimiento expreso.\n\nTu ubicación no sale de tu teléfono. Los datos de tu tarjeta los recibe solo el proveedor de pagos.',
      },
      purposes: {
        title: 'Para qué los usamos',
        body: 'Para identificarte, agendar y hacer tus estudios, entregarte resultados, cobrar, facturar, enviarte avisos del servicio y proteger tu cuenta. Todas estas finalidades son necesarias para atenderte.\n\nNo vendemos tus datos ni los usamos para publicidad.',
      },
      transfers: {
        title: 'Con quién se comparten',
        body: 'Con las autoridades sanitarias y fiscales, cuando la ley lo exige, y con los proveedores que operan los pagos, el correo y el almacenamiento por cuenta del laboratorio.\n\nTambién pueden ver un resultado las personas a quienes des un enlace, un archivo o el folio con su código de acceso.',
      },
      rights: {
        title: 'Tus derechos',
        body: 'Puedes acceder a tus datos, rectificarlos, cancelarlos u oponerte a su uso (derechos ARCO). Envía tu solicitud al correo del laboratorio o entrégala en una sucursal, con tu nombre, una identificación, lo que pides y un medio para responderte. Recibirás respuesta en un máximo de 20 días hábiles.\n\nSi no estás conforme, puedes acudir a la Secretaría Anticorrupción y Buen Gobierno.',
      },
      choices: {
        title: 'Cómo limitar su uso',
        body: 'En Más puedes corregir tu perfil, elegir tus notificaciones o eliminar tu cuenta para revocar tu consentimiento. Los enlaces para tu médico se desactivan desde cada orden.',
      },
      retention: {
        title: 'Cuánto tiempo se conservan',
        body: 'Tu perfil se conserva hasta que eliminas tu cuenta. El laboratorio guarda tus órdenes, resultados, compras y facturas durante el plazo que fijan las leyes sanitarias y fiscales.',
      },
      changes: {
        title: 'Cambios a este aviso',
        body: 'Publicaremos cualquier cambio en esta pantalla, con su fecha.',
      },
    },
  },
  deletion: {
    title: 'Eliminar cuenta',
    warningTitle: 'Esto no se puede deshacer',
    warningMessage: 'Si vuelves con el mismo correo, tu cuenta empezará vacía.',
    lossesTitle: 'Lo que perderás',
    unusedUnits_one: '{{count}} estudio pagado sin usar',
    unusedUnits_other: '{{count}} estudios pagados sin usar',
    unusedUnitsDetail_one:
      'Úsalo o habla con el laboratorio antes de continuar.',
    unusedUnitsDetail_other:
      'Úsalos o habla con el laboratorio antes de continuar.',
    appointments_one: '{{count}} cita próxima',
    appointments_other: '{{count}} citas próximas',
    appointmentsDetail: 'Cancelaremos todo lo que tengas agendado.',
    orders_one: 'El acceso a {{count}} orden',
    orders_other: 'El acceso a {{count}} órdenes',
    ordersDetail:
      'Descarga antes tus resultados. Los enlaces para tu médico dejarán de funcionar.',
    dependents_one: 'Los datos de {{count}} familiar',
    dependents_other: 'Los datos de {{count}} familiares',
    profile: 'Tu perfil y tus sesiones',
    retainedTitle: 'Lo que conserva el laboratorio',
    retained:
      'Por ley, guarda tus órdenes, compras y facturas, ya sin vínculo con una cuenta.',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'Eliminaremos para siempre esta cuenta:\n{{email}}',
    confirm: 'Sí, eliminar',
  },
};
