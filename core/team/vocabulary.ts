import { fold } from './fold';

const wordsOf = (text: string) => fold(text).match(/[\p{L}\p{N}#№°]+/gu) ?? [];

const setOf = (list: string) => new Set(list.split(',').map((entry) => wordsOf(entry).join(' ')));

/** Tests whether a text is one of a list, whatever its case, accents or punctuation. */
function oneOf(list: string) {
  const entries = setOf(list);
  return (text: string) => entries.has(wordsOf(text).join(' '));
}

/** Tests whether any word of a text is in a list: "Shirt number", "Nom du joueur". */
function mentions(list: string) {
  const entries = setOf(list);
  return (text: string) => wordsOf(text).some((word) => entries.has(word));
}

// What rosters say in the app's nine languages. A paste need not be in the language on screen.

export const isLibero = oneOf('l, l1, l2, lib, libero, libera, л, либеро');

export const isCaptain = oneOf(`c, k, cap, capt, cpt, captain, kapitän, kapitänin, capitán,
  capitana, capitaine, capitano, kapitan, capitão, capitã, kaptan, к, с, кап, капитан`);

const isPositionName = oneOf(`player, setter, outside, outside hitter, opposite, middle,
  middle blocker, spieler, spielerin, zuspiel, zuspieler, außen, außenangriff, diagonal,
  mittelblock, jugador, jugadora, colocador, colocadora, receptor, receptora, opuesto, opuesta,
  central, joueur, joueuse, passeur, passeuse, réceptionneur, pointu, giocatore, giocatrice,
  palleggiatore, palleggiatrice, schiacciatore, schiacciatrice, opposto, centrale, zawodnik,
  zawodniczka, rozgrywający, rozgrywająca, przyjmujący, przyjmująca, atakujący, atakująca,
  środkowy, środkowa, jogador, jogadora, levantador, levantadora, distribuidor, ponteiro, ponteira,
  oposto, oposta, oyuncu, pasör, smaçör, pasör çaprazı, orta oyuncu, игрок, связующий, связующая,
  доигровщик, доигровщица, диагональный, диагональная, блокирующий, блокирующая`);

/** Playing positions, which a roster here does not keep. In small letters "Oh" is a surname. */
export const isPosition = (text: string) =>
  /^\s?(?:S|OH|MB|MH|OPP?|RS|DS)\s?$/.test(text) || isPositionName(text);

export const isTotal = oneOf('total, summe, gesamt, totale, razem, suma, toplam, итого, всего');

export const isYes = oneOf('x, 1, y, yes, true, ja, sí, oui, tak, sim, evet, да');

export const headsShirts = mentions(`shirt, jersey, trikot, trikotnummer, rückennummer, dorsal,
  camiseta, maillot, maglia, koszulka, koszulki, camisa, camisola, forma, игровой`);

export const headsNumbers = mentions(`#, №, n°, nº, n, no, nr, num, number, nummer, número, numer,
  numara, номер`);

export const headsNames = mentions(`name, names, surname, firstname, lastname, first, last, player,
  vorname, nachname, spieler, spielerin, nombre, apellido, apellidos, jugador, jugadora, nom,
  prénom, joueur, joueuse, nome, cognome, giocatore, giocatrice, atleta, imię, nazwisko, zawodnik,
  zawodniczka, sobrenome, apelido, jogador, jogadora, ad, adı, soyad, soyadı, isim, oyuncu, имя,
  фамилия, фио, игрок`);

export const headsRoles = mentions(`role, position, pos, rolle, funktion, rol, posición, poste,
  ruolo, rola, pozycja, funkcja, função, posição, görev, mevki, pozisyon, роль, амплуа, позиция`);

const TEAM = 'team, mannschaft, equipo, équipe, squadra, drużyna, zespół, equipa, takım, команда';
const TEAMS = 'teams, mannschaften, equipos, équipes, squadre, drużyny, equipas, takımlar, команды';
const CLUB = 'club, verein';

export const mentionsTeam = mentions(`${TEAM}, ${TEAMS}, ${CLUB}`);

/** What a column of team names may be called, the surest first. */
export const TEAM_HEADINGS = [
  oneOf(`${TEAM}, ${TEAMS}, team name, team names, teamname, takım adı`),
  oneOf('name, nombre, nom, nome, nazwa, название'),
  oneOf(CLUB),
];

/** Words that make a line a title, and are in no team's or player's name. */
export const mentionsList = mentions(`${TEAMS}, roster, lineup, entries, participants, tournament,
  kader, aufstellung, teilnehmer, meldeliste, turnier, plantilla, participantes, torneo, effectif,
  tournoi, partecipanti, skład, uczestnicy, turniej, elenco, torneio, kadro, kadrosu, turnuva,
  turnuvası, состав, заявка, участники, турнир`);
