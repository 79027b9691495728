export const TEST_LOGINS = {
  staffEmail: 'staff@lindenbrueck.example',
  editorEmail: 'editor@lindenbrueck.example',
  /** Signs in as the owner of Café Brückner and Bäckerei Brückner. */
  businessAccessCode: 'CAFE-BRCK-2345-6789',
} as const;
