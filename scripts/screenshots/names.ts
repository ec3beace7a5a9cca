import { sampleTeams } from '@/dev/sample/teams';

const LONG_TEAMS = [
  'Volleyball Club Friedrichshafen Juniors 1',
  'Volleyball Club Friedrichshafen Juniors 2',
  'Volleyballgemeinschaft Oberschleißheim-Unterpfaffenhofen III',
  'Волейбольный клуб «Динамо-Нефтехимик» Ленинградской области',
  'Volleyball Club Friedrichshafen Seniors',
  'Müller-Lüdenscheidt / Schwarzenberger',
  'Kahramanmaraş Büyükşehir Belediyesi Gençlik ve Spor Kulübü',
  'Międzyszkolny Klub Sportowy Siatkarz Kędzierzyn-Koźle U18',
];
const LONG_PLAYERS = [
  'Maria-Magdalena Wiśniewska-Fernández de Córdoba',
  'Александра Константиновна Преображенская',
];

const teams = sampleTeams(new Date().toISOString());

/** What the people in the pictures have typed. */
export const NAMES = {
  ordinary: { teams, tournament: 'Harbour Cup', courts: ['', ''], referee: 'Maria Rossi' },
  long: {
    teams: teams.map((team, seed) => ({
      ...team,
      name: LONG_TEAMS[seed] ?? team.name,
      players: team.players.map((player, index) => ({
        ...player,
        name: LONG_PLAYERS[index % LONG_PLAYERS.length] ?? player.name,
      })),
    })),
    tournament: 'Internationale Norddeutsche Hochschulmeisterschaften 2027',
    courts: ['Geschwister-Scholl-Sporthalle, Spielfeld Nord', 'Центральная площадка дворца спорта'],
    referee: 'Konstantinos Papadimitriou-Schwarzenberger',
  },
};

export type Names = typeof NAMES.ordinary;
