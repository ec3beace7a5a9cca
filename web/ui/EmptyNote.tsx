import { Ball } from './Ball';

interface Props {
  title: string;
  message: string;
  as?: 'h1' | 'h2';
}

export function EmptyNote({ title, message, as: Heading = 'h2' }: Props) {
  return (
    <div className="empty">
      <Ball />
      <Heading className="display">{title}</Heading>
      <p className="muted">{message}</p>
    </div>
  );
}
