import { sampleTeams } from '@/dev/sample/teams';

const LONG_TEAMS = [
  'Volleyballgemeinschaft Oberschleißheim-Unterpfaffenhofen III',
  'Волейбольный клуб «Динамо-Нефтехимик» Ленинградской области',
  'Międzyszkolny Klub Sportowy Siatkarz Kędzierzyn-Koźle',
  'Associação Desportiva e Recreativa de São João da Madeira',
  'Kahramanmaraş Büyükşehir Belediyesi Gençlik ve Spor Kulübü',
  'Entente Sportive de Saint-Rémy-lès-Chevreuse Volley-Ball',
  'Polisportiva Dilettantistica Castelnuovo di Garfagnana',
  'University of the Highlands and Islands Volleyball Club',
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
