import type { Player } from '@/core/schemas/team';

type Role = Player['role'];

/** Sets `roles[playerIndex]` to `newRole`. A team has one captain, so a new one demotes any other. */
export const assignRole = (roles: readonly Role[], playerIndex: number, newRole: Role): Role[] =>
  roles.map((role, index) => {
    if (index === playerIndex) return newRole;
    return role === 'captain' && newRole === 'captain' ? 'player' : role;
  });
