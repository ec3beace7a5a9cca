import { createContext, createElement, use, type ComponentType, type ReactNode } from 'react';

export type OpenSheetProps = {
  /** Without it the sheet is a prompt, which only its own buttons end. */
  onClose?: () => void;
  /** For a sheet without `onClose`: handles Android's Back button and the Escape key. */
  onBack?: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Full height, whatever it holds. */
  tall?: boolean;
  /** False for a list that scrolls by itself; the sheet is then tall. */
  scroll?: boolean;
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
  children?: ReactNode;
};

/** Provides the component for an open sheet, whose libraries are not part of the first load. */
export const OpenSheetContext = createContext<ComponentType<OpenSheetProps> | null>(null);

/** Its content exists only while it is open. A sheet that opens over another goes inside it. */
export function Sheet({ open, ...rest }: OpenSheetProps & { open: boolean }) {
  const component = use(OpenSheetContext);
  if (!open) return null;
  if (!component) throw new Error('Sheet needs an OpenSheetContext');
  return createElement(component, rest);
}
