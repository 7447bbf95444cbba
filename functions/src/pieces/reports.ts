import { onDocumentWritten } from 'firebase-functions/firestore';
import { warn } from 'firebase-functions/logger';
import type { ReportDoc } from '@/core/cloud/reports';
import { db, pieces } from '../database';
import { MADE_PRIVATE } from './changes';

function takeDown(pieceId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const { exists, ref } = await transaction.get(pieces.doc(pieceId));
    if (exists) transaction.update(ref, { ...MADE_PRIVATE, takenDown: true });
  });
}

/** Logs a report for the moderator's alert, and takes the piece down once they uphold it. */
export const onReportWritten = onDocumentWritten(
  { document: 'reports/{reportId}', retry: true },
  async ({ params: { reportId }, data }) => {
    const report = data?.after.data() as ReportDoc | undefined;
    if (report?.upheld) await takeDown(report.pieceId);
    else if (report) warn('A piece was reported', { reportId, reason: report.reason });
  },
);
