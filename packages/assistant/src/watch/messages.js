export const WATCH_MESSAGES = {
  en: {
    needsCompany:
      'Watch follows your competitors for you, and it needs a connected company. You can connect one in Settings.',
    noCompetitors: 'Watch has no competitors yet. An admin can add them in the web workspace.',
    notWatched: (name, names) => `“${name}” is not on Watch. Your company watches ${names}.`,
    whichCompetitor: (names) => `Which competitor do you mean: ${names.join(' or ')}?`,
    request: (name) => `Any news on ${name}?`,
    allCompetitors: 'your competitors',
    latest: (scope) => `The latest on ${scope}:`,
    nothing: (scope) => `Watch has found no news on ${scope}.`,
    more: 'There is more in Watch on your dashboard.',
    day: (date) => `on ${date}`,
    since: (date) => `since ${date}`,
    until: (date) => `up to ${date}`,
    range: (start, end) => `from ${start} to ${end}`,
  },
  de: {
    needsCompany:
      'Das Radar beobachtet Ihre Wettbewerber und braucht dafür eine verbundene Firma. Verbinden können Sie sie in den Optionen.',
    noCompetitors: 'Auf dem Radar steht noch kein Wettbewerber. Ein Admin kann sie im Web-Workspace hinzufügen.',
    notWatched: (name, names) => `„${name}“ steht nicht auf dem Radar. Ihre Firma beobachtet ${names}.`,
    whichCompetitor: (names) => `Welchen Wettbewerber meinen Sie: ${names.join(' oder ')}?`,
    request: (name) => `Gibt es Neuigkeiten zu ${name}?`,
    allCompetitors: 'Ihren Wettbewerbern',
    latest: (scope) => `Das Neueste zu ${scope}:`,
    nothing: (scope) => `Das Radar hat keine Meldung zu ${scope}.`,
    more: 'Weitere Meldungen finden Sie im Radar.',
    day: (date) => `vom ${date}`,
    since: (date) => `seit dem ${date}`,
    until: (date) => `bis zum ${date}`,
    range: (start, end) => `vom ${start} bis zum ${end}`,
  },
};
