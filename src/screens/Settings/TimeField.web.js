/** The browser has no reminders. This keeps the phone's picker out of its build. */
export const TimeField = () => null;
