export { EditPlanScreen as default } from '@/components/plans/PlanEditor';
