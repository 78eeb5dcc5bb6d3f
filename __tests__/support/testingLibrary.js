// Under fake timers the library's `waitFor`, and so each `findBy`, would run the clock on while a reply is on its way.
jest.mock('@testing-library/react-native/build/wait-for', () => {
  const { eventually } = require('./clock');
  const { copyStackTrace } = require('@testing-library/react-native/build/helpers/errors');
  return (check, { onTimeout, stackTraceError } = {}) =>
    eventually(check).catch((error) => {
      if (stackTraceError) copyStackTrace(error, stackTraceError);
      throw onTimeout?.(error) ?? error;
    });
});
