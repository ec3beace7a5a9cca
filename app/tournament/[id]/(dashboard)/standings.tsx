export { Standings as default } from '@/components/tournament/standings/Standings';
