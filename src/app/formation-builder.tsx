export { FormationBuilderScreen as default } from '@/features/lineup';
