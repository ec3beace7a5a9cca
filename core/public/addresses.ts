export type Screen = 'tv' | 'overlay';

export const matchPath = (slug: string, screen?: Screen) =>
  screen ? `/m/${slug}/${screen}` : `/m/${slug}`;

export const tournamentPath = (slug: string) => `/t/${slug}`;

/** All courts, the coming matches and the QR code on one screen. */
export const venuePath = (slug: string) => `${tournamentPath(slug)}/tv`;

export const courtPath = (slug: string, court: number, screen: Screen) =>
  `${tournamentPath(slug)}/court/${court}/${screen}`;

export const fixturePath = (slug: string, matchId: string) =>
  `${tournamentPath(slug)}/match/${matchId}`;

export const qrCodePath = (slug: string) => `${tournamentPath(slug)}/qr.svg`;

/** The calendar feed of the team `teamId`, or of the whole tournament. */
export const getCalendarPath = (slug: string, teamId?: string) =>
  `${tournamentPath(slug)}${teamId ? `/team/${teamId}` : ''}/calendar.ics`;
