import type { ReactNode } from 'react';
import type { PublicView } from '@/core/public/types';
import { findFontSize } from '@/core/text/textLayout';
import { usePage } from '../pageContext';
import { pageHeading, pageSubheading } from '../words';

const HEADING_BOX = { typeface: 'display', width: 10, lineCount: 2 } as const;

interface Props {
  view: PublicView;
  /** Shown in place of a heading that would only repeat what stands under it. */
  title?: string;
  children?: ReactNode;
}

export function Header({ view, title, children }: Props) {
  const { t } = usePage();
  const heading = pageHeading(t, view);
  const size = findFontSize(heading, HEADING_BOX, { min: 0.7, max: 1 });
  return (
    <header className="header">
      <div className="grow">
        <h1 className={title ? 'spoken' : 'display'}>
          <span style={{ fontSize: `${size.toFixed(2)}em` }}>{heading}</span>
        </h1>
        {title && <h2 className="display">{title}</h2>}
        <p className="caption">{pageSubheading(t, view)}</p>
      </div>
      {children}
    </header>
  );
}
