export { StatementScreen as default } from '@/features/statements';
