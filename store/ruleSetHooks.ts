import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RuleSet } from '@/core/schemas/ruleSet';
import { useStores } from './StoresProvider';

/** In no particular order: sorting by name depends on the language. */
export const useRuleSets = (): RuleSet[] =>
  useStore(
    useStores().ruleSets.state,
    useShallow(({ own }) => [...own.values()].map(({ record }) => record)),
  );
