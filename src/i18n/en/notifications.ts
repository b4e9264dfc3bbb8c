export const notifications = {
  title: 'Notifications',
  channelName: 'Results, appointments and payments',
  bell: 'Notifications',
  bellUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  markAllRead: 'Mark all as read',
  reminderDetails: '{{time}} · {{branch}} branch.',
  empty: {
    title: 'You’re all caught up',
    message:
      'News about your results, appointments and payments will show up here.',
  },
  signedOut: {
    title: 'Be the first to know',
    message:
      'Sign in and we’ll tell you about your results, appointments and payments.',
  },
  events: {
    sample_taken: {
      title: 'We have your sample',
      body: 'Follow your order’s progress.',
    },
    in_process: {
      title: 'Your study is in process',
      body: 'We’ll tell you when it’s ready.',
    },
    sample_rejected: {
      title: 'We need a new sample',
      body: 'Open your order to see what’s next.',
    },
    study_cancelled: {
      title: 'A study was canceled',
      body: 'Open your order for the details.',
    },
    result_ready: {
      title: 'Your results are ready',
      body: 'You can view and share them now.',
    },
    result_corrected: {
      title: 'We corrected a result',
      body: 'Review the new version.',
    },
    result_withdrawn: {
      title: 'We withdrew a result',
      body: 'Open your order for the details.',
    },
    reminder_day_before: {
      title: 'Your appointment is in 24 hours',
      body: 'Check how to prepare.',
    },
    reminder_two_hours_before: {
      title: 'Your appointment is in 2 hours',
      body: 'See how to get there.',
    },
    reminder_fasting: {
      title: 'Your fast starts now',
      body: 'Check your appointment’s instructions.',
    },
    payment_confirmed: {
      title: 'We received your payment',
      body: 'Your voucher is available.',
    },
    payment_refunded: {
      title: 'We refunded your purchase',
      body: 'Open your purchase for the details.',
    },
  },
  settings: {
    title: 'Notification settings',
    heading: 'Tell me about',
    footnote:
      'An alert that you turn off still reaches your inbox. Alerts and emails never include a study’s name or its values.',
    resultReady: {title: 'Results ready', subtitle: 'In the app and by email'},
    status: {
      title: 'Progress of my studies',
      subtitle: 'Sample taken and in process',
    },
    reminder: {
      title: 'Appointment reminders',
      subtitle: '24 h before, 2 h before and when your fast starts',
    },
    payment: {title: 'Payments', subtitle: 'In the app and by email'},
    permission: {
      title: 'Alerts are off on your phone',
      message: 'Turn them on to get your appointment reminders.',
      undetermined: 'Turn on alerts',
      denied: 'Open phone settings',
    },
  },
};
