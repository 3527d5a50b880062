export { UniformScreen as default } from '@/features/team';
