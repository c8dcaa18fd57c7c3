export { PlanEditor as default } from '@/components/plans/PlanEditor';
