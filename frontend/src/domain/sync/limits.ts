// Two phones must cut the same rows into the same chunks, so changing the first two takes a new format.

/** About 8 KB of ordinary notes. The largest note takes 8 KB itself, so a page stays under 500 KB. */
export const MOST_NOTES_A_CHUNK = 48;

/** About 8 KB of dates or photos. */
export const MOST_RECORDS_A_CHUNK = 20;

/** Past this many recent entries in an index, all are rolled up anew. */
export const MOST_RECENT_ENTRIES = 16;
