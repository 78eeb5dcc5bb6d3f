/** A closed page cannot show a notification at a set time, so the browser offers no reminders. */
export const notifications = null;
