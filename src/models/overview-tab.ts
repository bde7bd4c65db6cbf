import { z } from 'zod';

/** Parses the route's `tab` parameter. Any other value opens Today. */
export const overviewTabSchema = z.enum(['today', 'medication', 'announcements']).catch('today');

export type OverviewTab = z.infer<typeof overviewTabSchema>;
