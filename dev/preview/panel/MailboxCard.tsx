import {Card, CopyRow} from './controls';
import type {MailboxMessage} from './townStatus';

export function MailboxCard({messages}: {messages: MailboxMessage[]}) {
  const latestCode = messages.findLast(
    message => message.signInCode,
  )?.signInCode;
  const entries = messages.map((message, index) => (
    <details key={index}>
      <summary>
        <strong>{message.subject}</strong>
        <span className="hint">{message.recipients.join(', ')}</span>
      </summary>
      <pre>{message.text}</pre>
    </details>
  ));

  return (
    <Card icon="mail" title="Mailbox">
      {latestCode && <CopyRow label="Latest sign-in code" value={latestCode} />}
      {entries.length > 0 ? (
        <div className="list">{entries.reverse()}</div>
      ) : (
        <p className="hint">Mail that the server sends appears here.</p>
      )}
    </Card>
  );
}
