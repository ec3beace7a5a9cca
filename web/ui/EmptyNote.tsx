import type { ReactNode } from 'react';
import { Ball } from './Ball';

interface Props {
  title: string;
  message: string;
  as?: 'h1' | 'h2';
  children?: ReactNode;
}

export function EmptyNote({ title, message, as: Heading = 'h2', children }: Props) {
  return (
    <div className="empty">
      <Ball />
      <Heading className="display">{title}</Heading>
      <p className="muted">{message}</p>
      {children}
    </div>
  );
}
