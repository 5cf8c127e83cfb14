/** The look of each headline tone. A tinted tone means no treatment now; a solid one, act now. */
export const tones = {
  neutral: { background: 'surfaceVariant', text: 'onSurface', icon: 'show-chart' },
  reassuring: { background: 'primaryContainer', text: 'primary', icon: 'check-circle-outline' },
  rebound: { background: 'surfaceVariant', text: 'onSurface', icon: 'visibility' },
  question: { background: 'warningContainer', text: 'warning', icon: 'help-outline' },
  warning: { background: 'warningContainer', text: 'warning', icon: 'warning-amber' },
  error: { background: 'exchangeContainer', text: 'exchange', icon: 'error-outline' },
  mayStop: { background: 'phototherapyContainer', text: 'phototherapy', icon: 'wb-twilight' },
  phototherapy: { background: 'phototherapy', text: 'onAccent', icon: 'light-mode' },
  escalation: { background: 'escalation', text: 'onAccent', icon: 'keyboard-double-arrow-up' },
  exchange: { background: 'exchange', text: 'onAccent', icon: 'report' },
};
