/** The SQL condition for a play session that the diary shows and the statistics count. */
export const IS_FINISHED = `state IN ('ended', 'interrupted')`;
