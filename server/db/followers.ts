export interface Following {
  /** From now on it hears this account's changes, and no other's. */
  account(ownerId: string): void;
  stop(): void;
}

/** Listeners by account, so that a point costs the same however many other matches are in play. */
export class Followers<Listener> {
  private readonly accountOf = new Map<Listener, string | undefined>();
  private readonly byAccount = new Map<string | undefined, Set<Listener>>();

  get all(): Iterable<Listener> {
    return this.accountOf.keys();
  }

  of(ownerId: string): Iterable<Listener> {
    return this.byAccount.get(ownerId) ?? [];
  }

  add(listener: Listener): Following {
    this.accountOf.set(listener, undefined);
    return {
      account: (ownerId) => {
        if (!this.remove(listener)) return;
        this.accountOf.set(listener, ownerId);
        this.byAccount.set(
          ownerId,
          (this.byAccount.get(ownerId) ?? new Set<Listener>()).add(listener),
        );
      },
      stop: () => void this.remove(listener),
    };
  }

  private remove(listener: Listener): boolean {
    const ownerId = this.accountOf.get(listener);
    const others = this.byAccount.get(ownerId);
    others?.delete(listener);
    if (others?.size === 0) this.byAccount.delete(ownerId);
    return this.accountOf.delete(listener);
  }
}
