/** Stands in for the system text size, which react-native-web fixes at 1. */
export const FONT_SCALE = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
