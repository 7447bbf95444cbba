import type { CloudDoc, ServerTime } from './format';

export const REPORT_REASONS = ['copyright', 'offensive', 'spam'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface ReportDoc extends CloudDoc {
  pieceId: string;
  reporterId: string;
  reason: ReportReason;
  reportedAt: ServerTime;
  /** A moderator sets it in the Firebase console, which takes the piece down. */
  upheld?: boolean;
}

/** One player reports a piece once. */
export function reportId(pieceId: string, reporterId: string): string {
  return `${pieceId}_${reporterId}`;
}
