/** The account that the demo and the tests create. A real server starts with none. */
export const TEST_LOGIN = { email: 'teacher@school.example', password: 'kymo-demo-only' };
