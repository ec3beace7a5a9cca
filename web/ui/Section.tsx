import type { ReactNode } from 'react';

interface Props {
  title: string;
  children: ReactNode;
  className?: string;
}

export function Section({ title, children, className = '' }: Props) {
  return (
    <div className={`section ${className}`} role="group" aria-label={title}>
      <h2 className="display">{title}</h2>
      {children}
    </div>
  );
}
