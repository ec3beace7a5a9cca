import { Deferred } from '@/components/shell/Deferred';

export default function ScheduleRoute() {
  return <Deferred>{({ Schedule }) => <Schedule />}</Deferred>;
}
