import { createStore } from 'zustand/vanilla';
import { createLibrary, type Concern, type Library, type Owner } from '@/lib/storage/library';
import type { DeviceStore } from './deviceStore';

/** The two owners that can be present beside the guest, both at once. */
export type Role = 'account' | 'pass';

export interface Shown<E> {
  /** By id: the account's records, the guest's and the court pass's. */
  all: ReadonlyMap<string, E>;
  /** Without those that only a court pass brings. */
  own: ReadonlyMap<string, E>;
  guestCount: number;
}

type Ids = Partial<Record<'team' | 'tournament' | 'match', string | null>>;

/** Whose records are shown now, and which owner a change belongs to. */
export function createOwners({ disk, isOnScreen }: DeviceStore, onLocalChange: () => void) {
  const libraries = new Map<Owner, Library>();
  const present: Partial<Record<Role, Library>> = {};

  function libraryOf(owner: Owner) {
    const onChange = (concern: Concern): void => shown[concern].refresh();
    const library = libraries.get(owner) ?? createLibrary(owner, { disk, isOnScreen, onChange });
    libraries.set(owner, library);
    return library;
  }

  const guest = libraryOf('guest');
  /** Where two hold one id, as when organizers scan their own pass, the first counts. */
  const visible = () => [present.account, guest, present.pass].filter((each) => each !== undefined);
  const home = () => present.account ?? guest;

  function show<E>(entriesOf: (library: Library) => ReadonlyMap<string, E>) {
    const join = (some: Library[]) =>
      new Map(some.reverse().flatMap((each) => [...entriesOf(each)]));
    function current(): Shown<E> {
      const own = join(visible().filter((library) => library !== present.pass));
      return { own, all: present.pass ? join(visible()) : own, guestCount: entriesOf(guest).size };
    }
    const state = createStore(current);
    return { state, refresh: () => state.setState(current()) };
  }

  const shown = {
    team: show(({ team }) => team.entries),
    tournament: show(({ tournament }) => tournament.entries),
    match: show(({ match }) => match.entries),
    log: show(({ log }) => log.entries),
  };

  /** The library that holds any of these records, or else the one that new records go to. */
  const holderOf = ({ team, tournament, match }: Ids) =>
    visible().find(
      (library) =>
        library.match.entries.has(match ?? '') ||
        library.tournament.entries.has(tournament ?? '') ||
        library.team.entries.has(team ?? ''),
    ) ?? home();

  disk.whenFull(async () => present.account?.log.evict());

  return {
    shown,
    guest,
    home,
    holderOf,
    inRole: (role: Role) => present[role],

    load: () =>
      disk.inTurn(async () => {
        for (const library of visible()) await library.load();
      }),

    /** Shows this owner's records, or none, in place of those of the role's last owner. */
    assign: (role: Role, owner: Owner | null) =>
      disk.inTurn(async () => {
        const library = owner ? libraryOf(owner) : undefined;
        await library?.load();
        present[role] = library;
        for (const { refresh } of Object.values(shown)) refresh();
        return library;
      }),

    /** Runs a change in the write queue, on the library that it belongs to. */
    change: <T>(ids: Ids, work: (library: Library) => Promise<T>) =>
      disk.inTurn(() => work(holderOf(ids)).finally(onLocalChange)),
  };
}

export type Owners = ReturnType<typeof createOwners>;
