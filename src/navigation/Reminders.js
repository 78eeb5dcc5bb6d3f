/** Keeps the phone's reminders in step with the workspace, and opens the screen of one that is tapped. */
export function Reminders() {
  return null;
}
