export { removeBlock, useBlockedUserIds } from './model/blocks';
export { useModerationActions } from './model/use-moderation-actions';
export { ReportSheetHost } from './ui/ReportSheetHost';
