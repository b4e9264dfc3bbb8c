export const values = {
  flags: {
    normal: 'In range',
    low: 'Low',
    high: 'High',
    critical_low: 'Critically low',
    critical_high: 'Critically high',
    abnormal: 'Out of range',
  },
  summary: {
    outOfRange_one: '{{flaggedCount}} value out of range',
    outOfRange_other: '{{flaggedCount}} of {{count}} values out of range',
    inRange_one: '{{inRangeCount}} value in range',
    inRange_other: '{{inRangeCount}} of {{count}} values in range',
    total_one: '{{count}} value',
    total_other: '{{count}} values',
    advice: '{{details}}. Talk it over with your doctor.',
  },
  critical: {
    title_one: 'The lab marked a value as critical',
    title_other: 'The lab marked {{count}} values as critical',
    message: 'Contact the branch or your doctor now.',
    call: 'Call {{branch}}',
  },
  reference: 'Reference: {{range}}',
  historyHint: 'Opens the history',
  disclaimer:
    'A single value isn’t a diagnosis. Only your doctor can interpret it.',
  history: {
    title: 'History',
    titleInUnit: 'History in {{unit}}',
    latest: 'Latest result',
    latestInUnit: 'Latest in {{unit}}',
    more: '{{amount}} more than on {{date}}',
    less: '{{amount}} less than on {{date}}',
    same: 'The same as on {{date}}',
    band: 'Reference range',
    chart:
      'Chart of {{count}} results, from {{from}} to {{to}}. The same data is in the list.',
    firstValue:
      'After your next result, you’ll see here how it changes over time.',
    omitted: 'Results without an exact number appear only in the list.',
    severalUnits:
      'This value has been measured in different units, so each one is shown separately.',
    openHint: 'Opens the result',
    emptyTitle: 'No history yet',
    emptyMessage: 'Validated results for this value will appear here.',
    openResults: 'See my results',
    signedOutTitle: 'Follow your values over time',
    signedOutMessage: 'Sign in to see your history.',
  },
};
