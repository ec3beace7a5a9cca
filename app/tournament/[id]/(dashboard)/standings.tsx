import { Deferred } from '@/components/shell/Deferred';

export default function StandingsRoute() {
  return <Deferred>{({ Standings }) => <Standings />}</Deferred>;
}
