/** Counts both speakers and the turns that a retry copies. */
export const MAX_TURN_COUNT = 40;
export const MAX_USER_TURN_CODE_POINTS = 600;
export const MAX_COUNTERPART_LINE_WORDS = 80;
export const MAX_GOAL_CODE_POINTS = 1000;
export const MAX_PUSHBACK_NOTES_CODE_POINTS = 500;
export const MAX_PERSONA_NAME_CODE_POINTS = 100;
