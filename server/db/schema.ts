export * from './tables/accounts';
export * from './tables/matches';
export * from './tables/teams';
export * from './tables/tournaments';
