export { Schedule as default } from '@/components/tournament/dashboard/Schedule';
