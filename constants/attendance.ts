/** Ids of the built-in question that models going, and of its only option. */
export const ATTENDANCE_QUESTION_ID = 'attendance';
export const GOING_OPTION_ID = 'going';
