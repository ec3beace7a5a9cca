import { estimateWidth } from '@/core/text/textLayout';
import { Name } from '../ui/Name';

/** In ems of the ticker: its width less the gap, and the most that the first item takes. */
const WIDTH = { total: 46, firstItem: 26 };
/** A label's font size and margin in ems of the ticker, and its most width in its own ems. */
const LABEL = { size: 1.25, margin: 0.6, maxWidth: 9 };

interface TickerItem {
  label: string;
  text: string;
}

const getLabelWidth = ({ label }: TickerItem) =>
  Math.min(LABEL.maxWidth, estimateWidth(label, 'display')) * LABEL.size + LABEL.margin;

function Item({ item, width }: { item: TickerItem; width: number }) {
  return (
    <p className="name">
      <b className="display">
        <Name typeface="display" width={LABEL.maxWidth}>
          {item.label}
        </Name>
      </b>{' '}
      <Name isSentence width={width - getLabelWidth(item)} minSize={0.8}>
        {item.text}
      </Name>
    </p>
  );
}

/** The line at the foot of a court's TV. */
export function Ticker({ first, second }: { first: TickerItem; second: TickerItem | null }) {
  const firstWidth = Math.min(
    WIDTH.firstItem,
    getLabelWidth(first) + estimateWidth(first.text, 'body'),
  );
  return (
    <div className="ticker">
      <Item item={first} width={WIDTH.firstItem} />
      {second && <Item item={second} width={WIDTH.total - firstWidth} />}
    </div>
  );
}
