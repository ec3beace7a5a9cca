export * from './tables/accounts';
export * from './tables/matches';
export * from './tables/passClosings';
export * from './tables/ruleSets';
export * from './tables/teams';
export * from './tables/tournaments';
