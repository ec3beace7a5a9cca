import { createStore } from 'zustand/vanilla';
import type { Entity } from '@/core/schemas/sync';
import { evictCachedData } from '@/lib/storage/eviction';
import {
  createOwnerRepository,
  type Concern,
  type OwnerRepository,
  type Owner,
} from '@/lib/storage/repository';
import type { Dependencies } from './dependencies';
import type { DeviceStore } from './deviceStore';

/** The passes that the device holds for one tournament share a repository and a sync engine. */
export type PassRole = `pass.${string}`;

/** The owners that can be present beside the guest, all at once. */
export type Role = 'account' | PassRole;

export const getPassRole = (tournamentId: string): PassRole => `pass.${tournamentId}`;

export interface Shown<E> {
  /** By id: the account's records, the guest's and the passes'. */
  all: ReadonlyMap<string, E>;
  /** Without those that only a pass brings. */
  own: ReadonlyMap<string, E>;
  guestIds: ReadonlySet<string>;
}

type Ids = Partial<Record<Entity, string | null>>;

/** Whose records are shown now, and which owner a change belongs to. */
export function createOwners(
  { storage, isOnScreen }: DeviceStore,
  { now, newId }: Dependencies,
  onLocalChange: () => void,
) {
  const repositories = new Map<Owner, OwnerRepository>();
  const present = new Map<Role, OwnerRepository>();

  function getRepository(owner: Owner) {
    const onChange = (concern: Concern): void => shown[concern].refresh();
    const repository =
      repositories.get(owner) ??
      createOwnerRepository(owner, { storage, now, newId, isOnScreen, onChange });
    repositories.set(owner, repository);
    return repository;
  }

  const guest = getRepository('guest');
  const listOwn = () => [present.get('account'), guest].filter((each) => each !== undefined);
  const listByPass = () => [...present].flatMap(([role, each]) => (role === 'account' ? [] : each));
  /** Where two hold one id, as when organizers scan their own pass, the first counts. */
  const visible = () => [...listOwn(), ...listByPass()];
  const home = () => present.get('account') ?? guest;

  function show<E>(entriesOf: (repository: OwnerRepository) => ReadonlyMap<string, E>) {
    const join = (some: OwnerRepository[]) =>
      new Map(some.reverse().flatMap((each) => [...entriesOf(each)]));
    function current(): Shown<E> {
      const own = join(listOwn());
      return {
        own,
        all: listByPass().length > 0 ? join(visible()) : own,
        guestIds: new Set(entriesOf(guest).keys()),
      };
    }
    const state = createStore(current);
    return { state, refresh: () => state.setState(current()) };
  }

  const shown = {
    ruleSet: show(({ ruleSet }) => ruleSet.entries),
    team: show(({ team }) => team.entries),
    tournament: show(({ tournament }) => tournament.entries),
    match: show(({ match }) => match.entries),
    log: show(({ log }) => log.entries),
  };

  /** The repository that holds any of these records, or else the one that new records go to. */
  const holderOf = ({ ruleSet, team, tournament, match }: Ids) =>
    visible().find(
      (repository) =>
        repository.match.entries.has(match ?? '') ||
        repository.tournament.entries.has(tournament ?? '') ||
        repository.team.entries.has(team ?? '') ||
        repository.ruleSet.entries.has(ruleSet ?? ''),
    ) ?? home();

  function showInRole(role: Role, repository: OwnerRepository | undefined) {
    if (repository) present.set(role, repository);
    else present.delete(role);
    for (const { refresh } of Object.values(shown)) refresh();
  }

  storage.setEvictionHandler(() => evictCachedData(visible().filter((each) => each !== guest)));

  return {
    shown,
    guest,
    home,
    holderOf,
    showInRole,
    listByPass,
    inRole: (role: Role) => present.get(role),

    load: () =>
      storage.runExclusive(async () => {
        for (const repository of visible()) await repository.load();
      }),

    /** Shows this owner's records, or none, in place of those of the role's last owner. */
    assign: (role: Role, owner: Owner | null) =>
      storage.runExclusive(async () => {
        const repository = owner ? getRepository(owner) : undefined;
        await repository?.load();
        showInRole(role, repository);
        return repository;
      }),

    /** Runs a change in the write queue, on the repository that it belongs to. */
    change: <T>(ids: Ids, work: (repository: OwnerRepository) => Promise<T>) =>
      storage.runExclusive(() => work(holderOf(ids)).finally(onLocalChange)),
  };
}

export type Owners = ReturnType<typeof createOwners>;
