export const authRates = {
  /** For each route. A whole school may share one address. */
  perNetwork: { max: 600, minutes: 15 },
  wrongPasswordsFromOneNetwork: {
    name: "wrong password here",
    max: 10,
    minutes: 15,
  },
  /** More than one network can use up, so a classmate cannot lock someone out everywhere. */
  wrongPasswords: { name: "wrong password", max: 100, minutes: 60 },
  resetMails: { name: "reset mail", max: 5, minutes: 60 },
};
