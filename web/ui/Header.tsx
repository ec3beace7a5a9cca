import type { ReactNode } from 'react';
import type { PublicView } from '@/core/public/types';
import { usePage } from '../pageContext';
import { pageHeading, pageSubheading } from '../words';
import { fitted } from './fit';

interface Props {
  view: PublicView;
  /** Shown in place of a heading that would only repeat what stands under it. */
  title?: string;
  children?: ReactNode;
}

export function Header({ view, title, children }: Props) {
  const { t } = usePage();
  const heading = pageHeading(t, view);
  return (
    <header className="header">
      <div className="grow">
        <h1 className={title ? 'spoken' : 'display'}>
          <span style={fitted(heading, 18, 2)}>{heading}</span>
        </h1>
        {title && <h2 className="display">{title}</h2>}
        <p className="caption">{pageSubheading(t, view)}</p>
      </div>
      {children}
    </header>
  );
}
