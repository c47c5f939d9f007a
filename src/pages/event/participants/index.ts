export { ParticipantsPage } from './ui/ParticipantsPage';
