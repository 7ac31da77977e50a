import { readWhere, updateRow } from '../db/rows.js';
import { readReports } from '../orders/queries.js';

/** Blanks the comments on an order's reports, deleted ones too, and every copy of them in the log. */
export async function eraseComments(db, order) {
  for (const report of await readReports(db, [order])) {
    await updateRow(db, 'reports', report.id, { comment: '' });
    for (const entry of await readWhere(db, 'orderLog', { reportId: report.id })) {
      const event = JSON.parse(entry.eventJson);
      event.report.comment = '';
      await updateRow(db, 'orderLog', entry.id, { eventJson: JSON.stringify(event) });
    }
  }
}
