export { MemberBalancePage } from './ui/MemberBalancePage';
