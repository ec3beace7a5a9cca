import { useDeferredValue, type ReactNode } from 'react';
import { Button, EmptyState, Loading, Screen } from '@/components/ui';
import { Dialog } from '@/components/ui/Dialog';
import { Layer } from '@/components/ui/Layer';
import type { OpenSheetProps } from '@/components/ui/Sheet';
import { useWords } from '@/lib/i18n/useWords';
import { useDeferredModules, type DeferredModules } from './useDeferredModules';

/** Renders a screen from `deferredModules.ts`, or the state of its download. */
export function Deferred({ children }: { children: (modules: DeferredModules) => ReactNode }) {
  const { t } = useWords();
  const { modules, hasFailed, retry } = useDeferredModules();
  if (modules)
    return <modules.GestureHandlerRootView>{children(modules)}</modules.GestureHandlerRootView>;
  return (
    <Screen title={t('common.appName')}>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('download.title')}
          message={t('download.message')}
        >
          <Button variant="primary" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

/** Renders `OpenSheet`, or the state of its download. */
export function DeferredSheet(props: OpenSheetProps) {
  const { t } = useWords();
  const { modules, hasFailed, retry } = useDeferredModules();
  // A browser's closing modal moves the focus back, which would blur the sheet's `autoFocus` field.
  const hasLoadingLayerClosed = useDeferredValue(!!modules);
  if (modules) return hasLoadingLayerClosed && <modules.OpenSheet {...props} />;
  const close = () => props.onClose?.();
  return hasFailed ? (
    <Dialog
      title={t('download.title')}
      message={t('download.message')}
      confirmLabel={t('common.retry')}
      answer={(isConfirmed) => (isConfirmed ? retry() : close())}
    />
  ) : (
    <Layer label={props.title} onClose={close}>
      <Loading />
    </Layer>
  );
}
