/** A well-run conversation per language: two discoveries, their impact, proof, a summary and a dated next step. */
export const SKILLED_TURNS = {
  en: [
    'Thanks for your time. How do deliveries work for you today?',
    'What does that cost you when it happens?',
    'I understand the doubt. A similar firm saved four hours a week, and you can call their buyer.',
    'What else slows your team down?',
    'To sum up, you need fewer surprises and less rework.',
    'Shall we meet on Tuesday at ten and get started?',
  ],
  de: [
    'Danke für Ihre Zeit. Wie laufen die Lieferungen bei Ihnen heute?',
    'Was kostet Sie das, wenn es passiert?',
    'Den Zweifel verstehe ich. Ein ähnlicher Betrieb spart vier Stunden pro Woche, den Einkäufer dürfen Sie anrufen.',
    'Was bremst Ihr Team sonst noch?',
    'Zusammengefasst brauchen Sie weniger Überraschungen und weniger Nacharbeit.',
    'Wollen wir uns am Dienstag um zehn treffen und starten?',
  ],
};
