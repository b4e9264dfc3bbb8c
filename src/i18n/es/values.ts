export const values = {
  flags: {
    normal: 'En rango',
    low: 'Bajo',
    high: 'Alto',
    critical_low: 'Crítico bajo',
    critical_high: 'Crítico alto',
    abnormal: 'Fuera de rango',
  },
  summary: {
    outOfRange_one: '{{flaggedCount}} valor fuera de rango',
    outOfRange_other: '{{flaggedCount}} de {{count}} valores fuera de rango',
    inRange_one: '{{inRangeCount}} valor en rango',
    inRange_other: '{{inRangeCount}} de {{count}} valores en rango',
    total_one: '{{count}} valor',
    total_other: '{{count}} valores',
    advice: '{{details}}. Coméntalo con tu médico.',
  },
  critical: {
    title_one: 'El laboratorio marcó un valor como crítico',
    title_other: 'El laboratorio marcó {{count}} valores como críticos',
    message: 'Comunícate ahora con la sucursal o con tu médico.',
    call: 'Llamar a {{branch}}',
  },
  reference: 'Referencia: {{range}}',
  historyHint: 'Abre el historial',
  disclaimer:
    'Un valor aislado no es un diagnóstico. Solo tu médico puede interpretarlo.',
  history: {
    title: 'Historial',
    titleInUnit: 'Historial en {{unit}}',
    latest: 'Último resultado',
    latestInUnit: 'Último en {{unit}}',
    more: '{{amount}} más que el {{date}}',
    less: '{{amount}} menos que el {{date}}',
    same: 'Igual que el {{date}}',
    band: 'Rango de referencia',
    chart:
      'Gráfica de {{count}} resultados, del {{from}} al {{to}}. Los mismos datos están en la lista.',
    firstValue:
      'Con tu siguiente resultado verás aquí cómo cambia con el tiempo.',
    omitted: 'Los resultados sin un número exacto solo aparecen en la lista.',
    severalUnits:
      'Este valor se ha medido en unidades distintas, así que cada una va por separado.',
    openHint: 'Abre el resultado',
    emptyTitle: 'Aún no hay historial',
    emptyMessage: 'Aquí aparecerán los resultados validados de este valor.',
    openResults: 'Ver mis resultados',
    signedOutTitle: 'Sigue tus valores en el tiempo',
    signedOutMessage: 'Inicia sesión para ver tu historial.',
  },
};
