export { TournamentsScreen as default } from '@/components/tournament/TournamentsScreen';
