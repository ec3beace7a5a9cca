export { TeamsScreen as default } from '@/components/team/TeamsScreen';
