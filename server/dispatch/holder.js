import { reviewCourse } from '../orders/course.js';
import { endFinishedDuties } from '../presence/leaveDuty.js';

/**
 * A change by dispatch may give the holder another next stop, or end the last order that kept them on duty.
 * This locks the courier, so it follows the change's own transaction.
 */
export async function reviewHolder(service, { courierId, acceptedAt }) {
  if (acceptedAt === null) return;
  await reviewCourse(service, courierId);
  await endFinishedDuties(service);
}
