import type { Side } from '@/core/match/sides';
import type { Names } from '@/lib/i18n/matchWords';
import { html } from '../html';

/** Tells the teams apart without colour, as a paper score sheet does. */
export const letter = (side: Side) => html`<b class="letter ${side}">${side}</b>`;

export const lettered = (teams: Names, side: Side) => html`${letter(side)} ${teams[side].name}`;
