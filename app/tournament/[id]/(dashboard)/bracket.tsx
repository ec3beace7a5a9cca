import { Deferred } from '@/components/shell/Deferred';

export default function BracketRoute() {
  return <Deferred>{({ Bracket }) => <Bracket />}</Deferred>;
}
