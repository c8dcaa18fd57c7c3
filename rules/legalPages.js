/** Titles of the server's pages under /legal/. */
export const LEGAL_PAGES = {
  terms: 'Terms of use',
  privacy: 'Privacy notice',
  'child-safety': 'Child safety',
  'delete-account': 'Deleting your account',
  credits: 'Data credits',
};
