import { fold } from './fold';

/** Splits on punctuation, digits and camel case, and removes case and accents. */
const splitWords = (text: string): string[] =>
  fold(text.replace(/([a-z])([A-Z][a-z])/g, '$1 $2')).match(/\p{L}+|\d+|[#№]/gu) ?? [];

const createSet = (list: string) =>
  new Set(list.split(',').map((entry) => splitWords(entry).join(' ')));

/** Matches a text that equals an entry of the comma-separated `list`. */
function matchPhrase(list: string) {
  const entries = createSet(list);
  return (text: string) => entries.has(splitWords(text).join(' '));
}

/** Matches a text that contains a word of `list`. */
function matchAnyWord(list: string) {
  const entries = createSet(list);
  return (text: string) => splitWords(text).some((word) => entries.has(word));
}

const STOP_WORDS = 'the, of, your, what, is, de, del, della, di, du, da, do, der, des, l';

/**
 * Matches a heading that has one of `keywords` and otherwise only `qualifiers`, so "Shirt number"
 * can match where "Shirt size" and "Phone number" do not. Text in brackets is ignored.
 */
function matchHeading(keywords: string, qualifiers: string) {
  const required = createSet(keywords);
  const allowed = createSet(`${keywords}, ${qualifiers}, ${STOP_WORDS}`);
  return (heading: string) => {
    const words = splitWords(heading.replace(/\([^()]*\)/g, ''));
    return words.some((word) => required.has(word)) && words.every((word) => allowed.has(word));
  };
}

// What rosters say in the app's nine languages. A paste need not be in the language on screen.

export const isLibero = matchPhrase('l, l1, l2, lib, libero, libera, л, либеро');

export const isCaptain = matchPhrase(`c, k, cap, capt, cpt, captain, kapitän, kapitänin, capitán,
  capitana, capitaine, capitano, kapitan, capitão, capitã, kaptan, к, с, кап, капитан`);

const isPositionName = matchPhrase(`player, setter, outside, outside hitter, opposite, middle,
  middle blocker, middle hitter, opposite hitter, right side, defensive specialist,
  spieler, spielerin, zuspiel, zuspieler, außen, außenangriff, diagonal,
  mittelblock, jugador, jugadora, colocador, colocadora, receptor, receptora, opuesto, opuesta,
  central, joueur, joueuse, passeur, passeuse, réceptionneur, pointu, giocatore, giocatrice,
  palleggiatore, palleggiatrice, schiacciatore, schiacciatrice, opposto, centrale, zawodnik,
  zawodniczka, rozgrywający, rozgrywająca, przyjmujący, przyjmująca, atakujący, atakująca,
  środkowy, środkowa, jogador, jogadora, levantador, levantadora, distribuidor, ponteiro, ponteira,
  oposto, oposta, oyuncu, pasör, smaçör, pasör çaprazı, orta oyuncu, игрок, связующий, связующая,
  доигровщик, доигровщица, диагональный, диагональная, блокирующий, блокирующая`);

/** Playing positions, which a roster here does not keep. In small letters "Oh" is a surname. */
export const isPosition = (text: string) =>
  /^\s?(?:S|P|O|OH|MB|MH|OPP?|RS|DS)\s?$/.test(text) || isPositionName(text);

export const isShirtSize = matchPhrase('xs, m, xl, xxl');

export const isTotal = matchPhrase(
  'total, summe, gesamt, totale, razem, suma, toplam, итого, всего',
);

const isYes = matchPhrase('x, 1, y, yes, true, ja, sí, oui, tak, sim, evet, да');

export const isChecked = (cell: string) => isYes(cell) || /^[✓✔✅+]/.test(cell);

const SHIRT = `shirt, jersey, uniform, trikot, trikotnummer, trikotnr, rückennummer, dorsal, camiseta,
  maillot, maglia, koszulka, koszulki, camisa, camisola, forma, игровой`;

const NUMBER = '#, №, nº, n, no, nr, num, number, nummer, número, numer, numara, numarası, номер';

const PLAYER = `player, players, athlete, spieler, spielerin, spielername, jugador, jugadora,
  jugadores, joueur, joueuse, joueurs, giocatore, giocatrice, giocatori, atleta, atletas, zawodnik,
  zawodnika, zawodniczka, zawodnicy, jogador, jogadora, jogadores, oyuncu, oyuncular, sporcu, игрок,
  игрока, игроки`;

const PARTNER = `partner, partnerin, partners, partnera, teammate, compañero, compañera, partenaire,
  compagno, compagna, partnerka, parceiro, parceira, партнёр, партнёра, напарник, напарника`;

const NAME = 'name, names, fullname, nombre, nom, nome, nazwa, ad, adı, isim, имя, фио, название';

const FIRST_NAME = 'first, firstname, given, forename, vorname, prénom, imię';

const LAST_NAME = `last, lastname, family, surname, nachname, familienname, apellido, apellidos,
  famille, cognome, nazwisko, sobrenome, apelido, soyad, soyadı, фамилия`;

const PERSON = `${PLAYER}, ${PARTNER}, ${NAME}, ${FIRST_NAME}, ${LAST_NAME}, full, child, student, completo, complet,
  dein, tu, votre, tuo, seu, ваше, отчество, second, 1, 2, a, b, s, in, and, und, y, et, e, i, ve, и`;

const TEAM = `team, teamname, mannschaft, equipo, équipe, squadra, drużyna, zespół, equipa, takım,
  команда, mannschaftsname`;
const TEAMS = 'teams, mannschaften, equipos, équipes, squadre, drużyny, equipas, takımlar, команды';
const PAIR = 'pair, paar, pareja, paire, coppia, para, dupla, çift, пара';
const CLUB = 'club, verein, società, klub, clube, kulüp, клуб';

export const isShirtHeading = matchHeading(SHIRT, `${NUMBER}, ${PLAYER}`);

export const isNumberHeading = matchHeading(`${NUMBER}, ${SHIRT}`, PLAYER);

export const isNameHeading = matchHeading(
  `${NAME}, ${FIRST_NAME}, ${LAST_NAME}, ${PLAYER}, ${PARTNER}`,
  PERSON,
);

export const isFirstNameHeading = matchHeading(FIRST_NAME, PERSON);

export const isLastNameHeading = matchHeading(LAST_NAME, PERSON);

export const mentionsPartner = matchAnyWord(`${PARTNER}, second, 2, b`);

/** Position headings of the languages in which C abbreviates a position: centrale, colocador. */
const POSITION_WITH_C = 'ruolo, posizione, posición, poste, posição, амплуа, позиция';

export const isPositionWithCHeading = matchAnyWord(POSITION_WITH_C);

const mentionsRole = matchAnyWord(`${POSITION_WITH_C}, role, position, pos, rolle, funktion,
  rol, función, rola, pozycja, funkcja, função, görev, mevki, pozisyon, роль`);

const isRoleList = matchPhrase('c/l, l/c, k/l, l/k, captain/libero, libero/captain');

export const isRoleHeading = (heading: string) => mentionsRole(heading) || isRoleList(heading);

export const isLicenceHeading = matchHeading(
  `licence, license, lic, lizenz, lizenznummer, lizenznr, pass, passnummer, passnr, spielerpass,
  licencia, ficha, licenza, tessera, matricola, licencja, licencji, licença, registro, lisans,
  лицензия, лицензии`,
  `${NUMBER}, ${PLAYER}, id`,
);

export const isTeamHeading = matchHeading(`${TEAM}, ${TEAMS}, ${PAIR}`, NAME);

export const isClubHeading = matchHeading(CLUB, `${NAME}, ${TEAM}`);

/** The heading of a list of one column. It must match exactly: "The Team" is a team's name. */
export const isListHeading =
  matchPhrase(`${TEAM}, ${TEAMS}, ${NAME}, ${CLUB}, team name, team names,
  players, pairs, nombre del equipo, nom de l’équipe, nome squadra, nome da equipe, takım adı`);

export const isDivisionHeading = matchHeading(
  `division, div, class, category, klasse, spielklasse, kategorie, konkurrenz, categoría, catégorie,
  tableau, divisione, kategoria, dywizja, divisão, naipe, kategori, категория, дивизион, разряд`,
  `${NAME}, ${TEAM}, age`,
);

export const isDivisionName = matchPhrase(`men, women, mixed, coed, boys, girls, herren, damen,
  männer, frauen, masculino, femenino, mixto, hommes, femmes, masculin, féminin, mixte, maschile,
  femminile, misto, mężczyźni, kobiety, mikst, feminino, erkekler, kadınlar, мужчины, женщины, микст`);

export const isPointsHeading = matchHeading(
  `points, pts, rating, punkte, ranglistenpunkte, puntos, punti, punteggio, punkty, pkt, pontos,
  pontuação, puan, puanı, очки, баллы, рейтинг`,
  `${TEAM}, entry, seed, seeding, rank, ranking, total, classement, classifica, rankingowe, sıralama,
  рейтинговые`,
);

export const mentionsTeam = matchAnyWord(`${TEAM}, ${TEAMS}, ${CLUB}`);

/** Words that make a line a title, and are in no team's or player's name. */
export const mentionsList =
  matchAnyWord(`${TEAMS}, roster, lineup, entries, participants, tournament,
  kader, aufstellung, teilnehmer, meldeliste, turnier, plantilla, participantes, torneo, effectif,
  tournoi, partecipanti, skład, uczestnicy, turniej, elenco, torneio, kadro, kadrosu, turnuva,
  turnuvası, состав, заявка, участники, турнир`);
