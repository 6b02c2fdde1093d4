/** A browser shows no reminder. */
export const reminderPermission = async () => 'unavailable';
