import type { ReactNode } from 'react';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { FieldError } from './Field';
import { Column, Row } from './Row';
import { Text } from './Text';

type Props = { label: string; error?: string; children: ReactNode };

/** A narrow control with its label and error before it, or with very large text above it. */
export function LabelledRow({ label, error, children }: Props) {
  const isStacked = useIsTextVeryLarge();
  return (
    <Row gap={isStacked ? 'xs' : 'md'} stacked={isStacked}>
      <Column gap="xs" grow={!isStacked}>
        <Text variant="strong">{label}</Text>
        <FieldError message={error} fieldLabel={label} />
      </Column>
      {children}
    </Row>
  );
}
