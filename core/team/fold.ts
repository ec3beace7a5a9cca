/** Letters that Unicode does not split into a plain letter and a mark. */
const PLAIN: Record<string, string> = { ı: 'i', ł: 'l', ß: 'ss', ø: 'o', đ: 'd', œ: 'oe', æ: 'ae' };

/** Text without case or accents, for comparing: Işık is isik, Łódź is lodz. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıłßøđœæ]/g, (letter) => PLAIN[letter] ?? letter);
