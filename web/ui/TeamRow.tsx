import type { ReactNode } from 'react';
import { inkOn } from '@/constants/colours';

/** A team's colour as a ground, with the ink that reads on it. */
export const painted = (colour?: string) =>
  colour ? { backgroundColor: colour, color: inkOn(colour) } : undefined;

export function Swatch({ colour }: { colour?: string }) {
  return <i className="swatch" style={{ backgroundColor: colour }} />;
}

interface Props {
  team: { name: string; colour?: string };
  muted?: boolean;
  children?: ReactNode;
}

export function TeamRow({ team: { name, colour }, muted = false, children }: Props) {
  return (
    <div className={muted || !colour ? 'team muted' : 'team'}>
      <Swatch colour={colour} />
      <span className="name grow">{name}</span>
      {children}
    </div>
  );
}
