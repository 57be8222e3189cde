/** The screens that only Settings opens. */
export const SETTINGS_ROUTES = {
  reminders: '/reminders',
  changePassword: '/change-password',
  deleteAccount: '/delete-account',
} as const;
