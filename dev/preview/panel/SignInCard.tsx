import {TEST_LOGINS} from '../../demo/testLogins';
import {Card, CopyRow} from './controls';

export function SignInCard({isDemo}: {isDemo: boolean}) {
  return (
    <Card icon="key" title="Test logins">
      {isDemo ? (
        <>
          <CopyRow label="Staff" value={TEST_LOGINS.staffEmail} />
          <CopyRow label="Editor" value={TEST_LOGINS.editorEmail} />
          <CopyRow label="Business" value={TEST_LOGINS.businessAccessCode} />
          <p className="hint">
            Sign in under More. Staff codes arrive in the mailbox.
          </p>
        </>
      ) : (
        <p className="hint">
          Add an account with <code>npm run admin -- staff add</code>. Its codes
          arrive in the mailbox.
        </p>
      )}
    </Card>
  );
}
