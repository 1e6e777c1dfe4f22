const { format } = require('node:util');

let messages = [];

// Collected and not thrown, because React or a promise handler could catch the exception.
// A test that expects output replaces the method with jest.spyOn.
for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    messages.push(new Error(`console.${method}: ${format(...values)}`));
  };
}

function assertNoConsoleOutput() {
  const [firstMessage] = messages;
  messages = [];
  if (firstMessage !== undefined) {
    throw firstMessage;
  }
}

afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);
