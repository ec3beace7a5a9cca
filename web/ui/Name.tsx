import { createContext, useContext } from 'react';
import { shortenName, shortenNamesInText } from '@/core/team/shortNames/shortenName';
import { findFontSize, type Typeface } from '@/core/text/textLayout';

/** The names that a shortened name stays distinct from. */
export const NamesContext = createContext<readonly string[]>([]);

/** The width in ems of a team's row where names cannot wrap, as on a TV or in a bracket. */
export const RowWidthContext = createContext(Infinity);

interface Props {
  children: string;
  /** The room for one line, in ems. */
  width: number;
  lineCount?: number;
  /** The font size in ems down to which the text shrinks before it is shortened. */
  minSize?: number;
  typeface?: Typeface;
  /** The text is more than a name, and only the names from `NamesContext` in it may change. */
  isSentence?: boolean;
}

/** A name that is fitted to its room. Screen readers get it in full. */
export function Name(props: Props) {
  const { children: text, width, lineCount = 1, minSize = 1, typeface = 'body' } = props;
  const names = useContext(NamesContext);
  const box = { typeface, width, lineCount };
  const shorten = props.isSentence ? shortenNamesInText : shortenName;
  const shortened = shorten(text, names, { ...box, width: width / minSize });
  const size = findFontSize(shortened, box, { min: minSize, max: 1 });
  const isShortened = shortened !== text;
  return (
    <>
      <span
        aria-hidden={isShortened || undefined}
        style={size < 1 ? { fontSize: `${size.toFixed(3)}em` } : undefined}
      >
        {shortened}
      </span>
      {isShortened && <span className="spoken">{text}</span>}
    </>
  );
}
