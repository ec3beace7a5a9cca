import { DivisionChips } from './DivisionChips';
import { useScope } from './scope';

/** Selects the scope's division, which every tab shares. */
export function DivisionFilter() {
  const { view, divisionId, setDivisionId } = useScope();
  return <DivisionChips divisions={view.divisions} value={divisionId} onChange={setDivisionId} />;
}
