export { useGroups } from './api/use-groups';
export { GroupRow } from './ui/GroupRow';
