import type { ReactNode } from 'react';
import type { PublicView } from '@/core/public/types';
import { usePage } from '../pageContext';
import { pageHeading, pageSubheading } from '../words';
import { Name } from './Name';

/** The room on a phone. Where a heading can wrap, only the team names in it are shortened. */
const WRAPPING_BOX = { width: 10, lineCount: 2, isSentence: true };

interface Props {
  view: PublicView;
  /** Shown in place of a heading that would only repeat what stands under it. */
  title?: string;
  /** For a heading that cannot wrap: its room in ems. */
  lineWidth?: number;
  children?: ReactNode;
}

export function Header({ view, title, lineWidth, children }: Props) {
  const { t } = usePage();
  const heading = pageHeading(t, view);
  const box = lineWidth ? { width: lineWidth } : WRAPPING_BOX;
  return (
    <header className="header">
      <div className="grow">
        <h1 className={title ? 'spoken' : 'display'}>
          <Name {...box} typeface="display" minSize={0.7}>
            {heading}
          </Name>
        </h1>
        {title && <h2 className="display">{title}</h2>}
        <p className="caption">{pageSubheading(t, view)}</p>
      </div>
      {children}
    </header>
  );
}
