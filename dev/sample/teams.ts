import { randomUUID } from 'node:crypto';
import type { Player, Team } from '@/core/schemas/team';
import { inTwos } from '@/core/tournament/lists';

const CLUBS = [
  ['Harbour City', 'HAR', '#1F66E0'],
  ['Northside', 'NOR', '#CF3238'],
  ['Riverbank', 'RIV', '#13975A'],
  ['Old Town', 'OLD', '#F08A1D'],
  ['University', 'UNI', '#5B43D6'],
  ['Lakeside', 'LAKE', '#0E9BB5'],
  ['Ironworks', 'IRON', '#585F6B'],
  ['Hillcrest', 'HILL', '#D6409F'],
] as const;

const GIVEN_NAMES = 'Anna Bea Chiara Dana Elif Freya Greta Hana Inês Jana Kasia Lucía Mira'.split(
  ' ',
);
const SURNAMES = 'Berg Costa Dubois Ferrari Ivanova Kaya Meyer Nowak Okafor Ruiz Walsh'.split(' ');
const SHIRTS = [1, 2, 3, 4, 5, 7, 8, 9, 10, 11, 12, 14];
const ROLES: Record<number, Player['role']> = { 4: 'captain', 14: 'libero' };

export const sampleTeams = (updatedAt: string): Team[] =>
  CLUBS.map(([name, code, colour], club) => ({
    id: randomUUID(),
    name,
    code,
    colour,
    updatedAt,
    players: SHIRTS.map((number, index) => {
      const nth = club * SHIRTS.length + index;
      return {
        id: randomUUID(),
        number,
        name: `${GIVEN_NAMES[nth % GIVEN_NAMES.length]} ${SURNAMES[nth % SURNAMES.length]}`,
        role: ROLES[number] ?? 'player',
      };
    }),
  }));

const PAIR_SURNAMES = {
  men: `Alder Brandt Castro Duarte Eklund Falk Greco Haas Ibarra Jansen Keller Lindqvist Moretti Novak
    Ortega Petrov Quist Rocha Sandoval Thiel Ueda Varga Weber Yilmaz Zeller Aydin Bellini Cruz
    Dahl Engel Fontaine Górski`,
  women: `Amaral Bakker Conti Demir Ekberg Fischer Garnier Holm Iversen Jiménez Kowal Laurent Marino
    Nyberg Olsen Pereira Ramos Sauer Torres Urban Vidal Winter Young Zając`,
};

function createPairs(surnames: string, updatedAt: string): Team[] {
  return inTwos(surnames.split(/\s+/)).map((names, pairIndex) => ({
    id: randomUUID(),
    name: names.join(' / '),
    code: names.join('').slice(0, 3).toUpperCase(),
    colour: (CLUBS[pairIndex % CLUBS.length] ?? CLUBS[0])[2],
    updatedAt,
    players: names.map((name, index) => ({
      id: randomUUID(),
      number: index + 1,
      name,
      role: 'player',
    })),
  }));
}

export const createSamplePairs = (updatedAt: string) => ({
  men: createPairs(PAIR_SURNAMES.men, updatedAt),
  women: createPairs(PAIR_SURNAMES.women, updatedAt),
});
