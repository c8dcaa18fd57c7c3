export { SquadScreen as default } from '@/components/squads/SquadScreen';
