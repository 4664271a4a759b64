export const TEST_LOGIN = { email: "sleeper@example.com", password: "loftline-preview" }
