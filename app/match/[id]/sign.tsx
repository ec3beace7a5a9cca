import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { WithMatch } from '@/components/scoreSheet/WithMatch';
import { NotFound } from '@/components/ui';
import { signingRoleSchema } from '@/core/schemas/scoreSheet';

export default function SignRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const role = signingRoleSchema.safeParse(params).data;
  if (!role) return <NotFound />;
  return (
    <WithMatch id={params.id}>
      {(props) => <Deferred>{({ SignScreen }) => <SignScreen {...props} {...role} />}</Deferred>}
    </WithMatch>
  );
}
