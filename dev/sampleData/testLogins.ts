export interface TestLogin {
  loginId: string;
  password: string;
  description: string;
}

const password = 'acorn2harvest';

export const testLogins = {
  newAccount: {loginId: 'demo_new', password, description: 'a new account'},
  yearOfUse: {loginId: 'demo_year', password, description: 'a year of use'},
  largeAccount: {
    loginId: 'demo_large',
    password,
    description: '10,000 records',
  },
} satisfies Record<string, TestLogin>;
