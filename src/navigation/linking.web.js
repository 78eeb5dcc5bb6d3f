/**
 * Addresses for the screens, so that the browser's Back and Reload do what people expect.
 * @type {typeof import('./linking').linking}
 */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Dashboard: '', Goals: 'goals', Tasks: 'tasks', History: 'history' } },
      GoalDetail: 'goals/:id',
      GoalEditor: 'goal',
      MilestoneEditor: 'milestone',
      TaskEditor: 'task',
      CheckInEditor: 'check-in',
      NoteEditor: 'note',
      Notices: 'notices',
      Settings: 'settings',
      SignIn: 'sign-in',
      CreateAccount: 'create-account',
      ForgotPassword: 'forgot-password',
    },
  },
};
