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
      // What was typed in quick add stays out of the address, and so out of the browser's history.
      TaskEditor: { path: 'task', stringify: { typed: () => '' }, parse: { typed: () => undefined } },
      CheckInEditor: 'check-in',
      NoteEditor: 'note',
      Search: 'search',
      Notices: 'notices',
      Settings: 'settings',
      SignIn: 'sign-in',
      CreateAccount: 'create-account',
      ForgotPassword: 'forgot-password',
    },
  },
};
