export { Bracket as default } from '@/components/tournament/bracket/Bracket';
