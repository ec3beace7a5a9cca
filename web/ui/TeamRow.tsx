import { useContext, type ReactNode } from 'react';
import { inkOn } from '@/constants/colours';
import { Name, RowWidthContext } from './Name';

/** A team's colour as a ground, with the ink that reads on it. */
export const painted = (colour?: string) =>
  colour ? { backgroundColor: colour, color: inkOn(colour) } : undefined;

export function Swatch({ colour }: { colour?: string }) {
  return <i className="swatch" style={{ backgroundColor: colour }} />;
}

/** A swatch and its margin, in ems. */
const SWATCH_WIDTH = 0.9;

interface Props {
  team: { name: string; colour?: string };
  muted?: boolean;
  /** What `children` take of the row, in ems. */
  trailingWidth?: number;
  children?: ReactNode;
}

export function TeamRow({
  team: { name, colour },
  muted = false,
  trailingWidth = 0,
  children,
}: Props) {
  const nameWidth = useContext(RowWidthContext) - SWATCH_WIDTH - trailingWidth;
  return (
    <div className={muted || !colour ? 'team muted' : 'team'}>
      <Swatch colour={colour} />
      <span className="name grow">
        <Name width={nameWidth}>{name}</Name>
      </span>
      {children}
    </div>
  );
}
