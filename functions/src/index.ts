export { onAccountDeleted } from './accounts/removal';
export { onProfileChanged } from './accounts/renaming';
export { startWeek } from './challenges/weekly';
export { createLine } from './lines/create';
export { joinLine } from './lines/join';
export { leaveLine, removeLineMember } from './lines/leave';
export { onPieceWritten } from './pieces/changes';
export { onReportWritten } from './pieces/reports';
export { onRepSent } from './reps/inbox';
