export const sharing = {
  links: {
    title: 'Link for your doctor',
    heading: 'Share your results',
    dependentHeading: 'Share {{name}}’s results',
    intro: 'Your doctor opens them in a browser, with no account or app.',
    includes: 'The link includes',
    pendingStudies: 'Studies that aren’t ready yet will need a new link.',
    duration: 'Valid for',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    warning:
      'Anyone with the link can see them. You can turn it off at any time.',
    create: 'Create and share link',
    message:
      'I’m sharing these lab results with you. The link expires on {{date}}: {{url}}',
    shareFailed: 'We couldn’t open the share menu.',
    notReadyTitle: 'Nothing to share yet',
    notReady: 'You can create a link once a result is ready.',
    listTitle: 'Your links',
    listFailed: 'We couldn’t load your links',
    status: {active: 'Active', expired: 'Expired', revoked: 'Turned off'},
    createdOn: 'Created {{date}}',
    expiresOn: 'Expires {{date}}',
    expiredOn: 'Expired {{date}}',
    neverOpened: 'Nobody has opened it',
    opened_one: 'Opened once, on {{date}}',
    opened_other: 'Opened {{count}} times, last on {{date}}',
    shownOnce:
      'For your security, you can’t resend it after you leave this screen.',
    revoke: 'Turn off',
    revokeLabel: 'Turn off the link created {{date}}',
    revokeTitle: 'Turn off this link?',
    revokeMessage:
      'It will stop working right away. Anything already downloaded isn’t deleted.',
    revoked: 'Link turned off',
  },
  accessLog: {
    title: 'Who opened my results',
    viewers: {
      owner: 'You, from your account',
      guest: 'Someone with the folio and code',
      doctor_link: 'Someone with your link',
    },
    advice:
      'Don’t recognize an entry? Turn off the link, or ask your branch for a new code.',
    emptyTitle: 'Nobody has opened your results',
    emptyMessage:
      'You’ll see here each time they’re opened from your account, with the folio, or with a link for your doctor.',
    openResults: 'See my results',
    signedOutTitle: 'Your results, in your control',
    signedOutMessage: 'Sign in to see who has opened them.',
  },
};
