// React captures a stack trace for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

const loggedProblems = [];

for (const level of ['warn', 'error']) {
  const writeLog = console[level];
  console[level] = (...values) => {
    loggedProblems.push(values.join(' '));
    writeLog(...values);
  };
}

// React Native only logs faults such as text outside <Text> or a duplicate key.
afterEach(() => expect(loggedProblems.splice(0)).toEqual([]));

// A real timer would update components outside act(), depending on the machine's load.
// Installed after the imports, so that TZDate extends the real Date.
beforeAll(() => jest.useFakeTimers());
