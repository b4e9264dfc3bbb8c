export const account = {
  more: {
    editProfile: 'View and edit my profile',
    signInMessage: 'Keep your results and appointments',
    purchases: 'Purchases',
    invoices: 'Invoices',
    guide: 'Health guide',
    notifications: 'Notifications',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'We’ll remove your information from this phone. Your results, appointments and purchases stay in your account.',
  },
  signedOut: {
    title: 'Sign in to continue',
    message: 'Here you can view and change your account details.',
  },
  offline: 'Connect to the internet to make changes.',
  fields: {
    fullName: 'Full name',
    fullNameHint: 'As it appears on an official ID.',
    fullNameInvalid: 'Enter the full name.',
    birthDate: 'Date of birth',
    birthDateErrors: {
      missing: 'Enter the date of birth.',
      invalid: 'Enter a real date: month, day and 4-digit year.',
      future: 'The date can’t be in the future.',
      tooEarly: 'Check the year of birth.',
    },
    sex: 'Sex',
    sexes: {F: 'Female', M: 'Male', X: 'Other'},
    optionMissing: 'Choose an option.',
    phone: 'Phone',
    phonePlaceholder: '10 digits',
    phoneInvalid:
      'Enter all 10 digits. Outside Mexico, start with + and the country code.',
    rfc: 'RFC tax ID (optional)',
    rfcHint: 'Only if you need invoices.',
    rfcInvalid:
      'Check your RFC: it has 12 or 13 characters and includes a real date.',
    relation: 'Relationship',
  },
  profileSetup: {
    title: 'Complete your profile',
    introduction: 'These details identify your studies at the branch.',
    privacySummary:
      'We use your personal and health data only to run your studies, deliver results, charge and invoice. We never sell it or use it for advertising.',
    readNotice: 'Read the full notice',
    consent:
      'I have read the privacy notice and consent to the use of my health data.',
    consentMissing: 'We need your consent to create your profile.',
    leaveTitle: 'Leave without finishing?',
    leaveMessage:
      'We’ll sign you out and what you typed will be lost. You can complete your profile when you come back.',
    keepEditing: 'Stay here',
  },
  profile: {
    title: 'My profile',
    emailDetail: 'You sign in with this email',
    saved: 'Profile saved',
  },
  personPicker: {
    title: 'Who is it for?',
    self: 'For me',
    unknown: 'A family member',
    loadFailed: 'We couldn’t load your family',
    signIn: 'Sign in to choose a family member',
  },
  dependents: {
    title: 'Family',
    add: 'Add family member',
    edit: 'Edit family member',
    usage: '{{used}} of {{limit}}',
    footnote: 'Buy studies, book appointments and see results for them.',
    emptyTitle: 'No family members yet',
    emptyMessage:
      'Add up to {{limit}} people to manage their appointments and results from your account.',
    signedOutTitle: 'Look after your family too',
    signedOutMessage:
      'Sign in to manage their appointments and results from your account.',
    limitReached:
      'You already have {{limit}} family members. Delete one to add another.',
    authorization:
      'By saving, you confirm that you are their parent or guardian, or have their permission to see their health data.',
    missing: 'This family member is no longer in your account',
    duplicate: '{{name}} is already in your account.',
    saved: '{{name}} was saved',
    age_one: '{{count}} year old',
    age_other: '{{count}} years old',
    infantAge: 'Under 1 year old',
    relations: {
      child: {F: 'Daughter', M: 'Son', X: 'Child'},
      partner: {F: 'Partner', M: 'Partner', X: 'Partner'},
      parent: {F: 'Mother', M: 'Father', X: 'Parent'},
      sibling: {F: 'Sister', M: 'Brother', X: 'Sibling'},
      grandparent: {F: 'Grandmother', M: 'Grandfather', X: 'Grandparent'},
      other: {F: 'Other relative', M: 'Other relative', X: 'Other relative'},
    },
    delete: 'Delete family member',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'Their results stay in your account. Unused studies that you bought for them move to your name.',
    deleted: '{{name}} was deleted',
    hasAppointmentsTitle: '{{name}} has upcoming appointments',
    hasAppointmentsMessage: 'Cancel their appointments first, then try again.',
    openAppointments: 'View appointments',
  },
  language: {
    title: 'Language',
    device: 'Same as my phone',
    names: {es: 'Español', en: 'English'},
    note: 'Our emails to you use this language. Lab reports are shown as they were issued.',
  },
  privacy: {
    title: 'Privacy and security',
    deviceSection: 'On this phone',
    biometricLock: 'Lock with fingerprint or face',
    biometricLockDetail: 'We’ll ask for it when you open Aclara.',
    biometricLockUnavailable:
      'First set up your fingerprint or face in the phone’s settings.',
    appSwitcher: 'Protected screen',
    appSwitcherDetail: 'Your information is always hidden in the app switcher.',
    dataSection: 'Your data',
    accessLog: 'Who opened my results',
    signOutAll: 'Sign out of all devices',
    signOutAllDetail: 'Useful if you lost or lent a phone.',
    signOutAllTitle: 'Sign out everywhere?',
    signOutAllMessage:
      'This phone signs out too. You can sign in again with your email.',
    signOutAllConfirm: 'Sign out everywhere',
  },
  privacyNotice: {
    title: 'Privacy notice',
    updatedOn: 'Last updated: {{date}}',
    acceptedOn: 'You gave your consent on {{date}}.',
    controllerTitle: 'Who is responsible',
    controller:
      'The laboratory that serves you is responsible for your data under Mexico’s Federal Law on the Protection of Personal Data Held by Private Parties.',
    sections: {
      data: {
        title: 'What data we process',
        body: 'Your name, date of birth, sex, email and phone; your tax details, if you ask for an invoice; and the details of the family members you add. We also record your sessions and each time your results are opened.\n\nYour studies, appointments, results and images are sensitive personal data. That is why we ask for your express consent.\n\nYour location never leaves your phone. Only the payment provider receives your card details.',
      },
      purposes: {
        title: 'What we use it for',
        body: 'To identify you, book and run your studies, deliver results, charge, invoice, send you service messages and protect your account. All of these purposes are necessary to serve you.\n\nWe never sell your data or use it for advertising.',
      },
      transfers: {
        title: 'Who it is shared with',
        body: 'Health and tax authorities, when the law requires it, and the providers that run payments, email and storage on the laboratory’s behalf.\n\nAnyone to whom you give a link, a file, or the folio with its access code can also see that result.',
      },
      rights: {
        title: 'Your rights',
        body: 'You can access, rectify or cancel your data, or object to its use (ARCO rights). Send your request to the laboratory’s email or hand it in at a branch, with your name, an ID, what you are asking for and a way to reach you. You will get an answer within 20 business days.\n\nIf you disagree with it, you can turn to the Secretaría Anticorrupción y Buen Gobierno.',
      },
      choices: {
        title: 'How to limit its use',
        body: 'Under More you can correct your profile, choose your notifications, or delete your account to withdraw your consent. Links for your doctor can be turned off from each order.',
      },
      retention: {
        title: 'How long it is kept',
        body: 'Your profile is kept until you delete your account. The laboratory keeps your orders, results, purchases and invoices for the period that health and tax laws set.',
      },
      changes: {
        title: 'Changes to this notice',
        body: 'We will publish any change on this screen, with its date.',
      },
    },
  },
  deletion: {
    title: 'Delete account',
    warningTitle: 'This can’t be undone',
    warningMessage:
      'If you come back with the same email, your account will start empty.',
    lossesTitle: 'What you’ll lose',
    unusedUnits_one: '{{count}} paid, unused study',
    unusedUnits_other: '{{count}} paid, unused studies',
    unusedUnitsDetail_one: 'Use it or talk to the lab first.',
    unusedUnitsDetail_other: 'Use them or talk to the lab first.',
    appointments_one: '{{count}} upcoming appointment',
    appointments_other: '{{count}} upcoming appointments',
    appointmentsDetail: 'We’ll cancel everything you have booked.',
    orders_one: 'Access to {{count}} order',
    orders_other: 'Access to {{count}} orders',
    ordersDetail:
      'Download your results first. Links for your doctor will stop working.',
    dependents_one: 'The details of {{count}} family member',
    dependents_other: 'The details of {{count}} family members',
    profile: 'Your profile and sessions',
    retainedTitle: 'What the lab keeps',
    retained:
      'By law, it keeps your orders, purchases and invoices, no longer linked to an account.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'We’ll permanently delete this account:\n{{email}}',
    confirm: 'Yes, delete',
  },
};
